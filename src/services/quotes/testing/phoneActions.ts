import type { TestPhone } from '@dev/testing/TestPhone';

import { createPreview } from '../eligibility';
import type { QuoteConsent, QuoteDraft } from '../QuoteRequest';
import { TEST_FORM } from './builders';

export const TEST_DRAFT: QuoteDraft = {
  ...TEST_FORM,
  vehicleYear: '2019',
  birthDate: '04/18/1991',
};

export async function getStoredConsent(
  phone: TestPhone,
): Promise<QuoteConsent> {
  const { consent } = await phone.services.quotes.getOverview();
  if (!consent) throw new Error('consent is null before the first syncConsent');
  return consent;
}

export async function grantConsent(phone: TestPhone): Promise<void> {
  await phone.services.quotes.syncConsent();
  const { consentVersion } = await getStoredConsent(phone);
  await phone.services.quotes.grantConsent(consentVersion);
}

export async function saveDraft(
  phone: TestPhone,
  draft = TEST_DRAFT,
): Promise<void> {
  const { optedInAt } = await getStoredConsent(phone);
  await phone.services.quotes.saveDraft(draft, optedInAt);
}

/** Submits `form` with the preview of the stored consent, as the Quotes screen does. */
export async function submitForm(
  phone: TestPhone,
  form = TEST_FORM,
): Promise<string> {
  const preview = createPreview(await getStoredConsent(phone), form.postcode);
  return phone.services.quoteCommands.submitRequest(form, preview);
}
