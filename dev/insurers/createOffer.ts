import {
  getAgeYears,
  getCalendarDate,
  getCalendarYear,
} from '../../rules/calendarDates';
import { parsePostcode } from '../../rules/postcodes';
import type { QuoteApplication } from '../../server/src/insurers/insurer-contract';
import type { FakeInsurerProfile } from './insurerCatalog';

const OFFER_VALIDITY_MS = 30 * 24 * 60 * 60 * 1000;
const ANNUAL_PREMIUM_MONTHS = 11;
const GBP_PER_USD = 0.6;
const PREMIUM_MAKE_PATTERN = /^(audi|bmw|jaguar|mercedes|porsche|tesla)/i;

/** Creates a `quoted` response whose premium depends on `avgScore`, `birthDate` and the vehicle. */
export function createOffer(
  profile: FakeInsurerProfile,
  application: QuoteApplication,
): Record<string, unknown> {
  const currentDate = getCalendarDate(Date.now(), 0);
  const isBritish = parsePostcode(application.postcode)?.regionCode === 'GB';
  const premiumCents =
    profile.basePremiumCents *
    (1 + (profile.scoreLoading * application.avgScore) / 100) *
    getAgeFactor(getAgeYears(application.birthDate, currentDate)) *
    getVehicleFactor(application, getCalendarYear(currentDate)) *
    (isBritish ? GBP_PER_USD : 1);

  return {
    status: 'quoted',
    monthlyPremium: (premiumCents / 100).toFixed(2),
    currency: isBritish ? 'GBP' : 'USD',
    expiresAt: getCalendarDate(Date.now() + OFFER_VALIDITY_MS, 0),
    ...(profile.policy && {
      ...profile.policy,
      annualPremium: ((ANNUAL_PREMIUM_MONTHS * premiumCents) / 100).toFixed(2),
    }),
    ...(profile.contactMethod === 'offerUrl' && {
      offerUrl: `https://${profile.id}.example/offers/${application.requestId}`,
    }),
    ...(profile.contactMethod === 'phoneNumber' && {
      phoneNumber: isBritish ? '+441174960142' : '+16145550142',
      reference: `EA-${application.requestId.slice(0, 6).toUpperCase()}`,
    }),
  };
}

function getAgeFactor(ageYears: number): number {
  return (
    1 + 0.12 * Math.max(0, 25 - ageYears) + 0.02 * Math.max(0, ageYears - 70)
  );
}

function getVehicleFactor(
  { vehicleYear, vehicleMake }: QuoteApplication,
  currentYear: number,
): number {
  const valueFactor = Math.max(0.9, 1.3 - 0.02 * (currentYear - vehicleYear));
  return valueFactor * (PREMIUM_MAKE_PATTERN.test(vehicleMake) ? 1.25 : 1);
}
