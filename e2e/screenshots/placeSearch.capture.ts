import { SAMPLE_PLACES } from '@dev/sampleData/samplePlaces';

import { expect, test } from '../support/fixtures';
import {
  chooseDestination,
  findButton,
  saveCommute,
  searchDestination,
} from '../support/planSteps';

const { gym, park } = SAMPLE_PLACES;

test('captures the plan-search-empty state', async ({
  phone,
  page,
  captureState,
}) => {
  await saveCommute(phone);
  for (const { name } of [gym, park]) await chooseDestination(page, name);

  await searchDestination(page, '');

  await expect(page.getByText('Recent', { exact: true })).toBeVisible();
  await captureState('plan-search-empty');
});

test('captures the plan-search state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();

  await searchDestination(page, 'mck');

  await expect(
    findButton(page, new RegExp(`^${park.name}`)).first(),
  ).toBeVisible();
  await captureState('plan-search');
});

test('captures the plan-category state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();
  await searchDestination(page, '');

  await findButton(page, 'Coffee').click();

  await expect(findButton(page, /\smi$/).first()).toBeVisible();
  await captureState('plan-category');
});

test('captures the plan-no-results state', async ({
  phone,
  page,
  captureState,
}) => {
  await phone.openAsNewDriver();

  await searchDestination(page, 'Xyzzy Quay');

  await expect(page.getByText('No places match')).toBeVisible();
  await captureState('plan-no-results');
});
