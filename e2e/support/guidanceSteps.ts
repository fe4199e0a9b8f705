import type { Locator, Page } from '@playwright/test';

export function getBanner(page: Page): Locator {
  return page.getByTestId('guidance-banner');
}

export function listSpokenTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    fairmile.simulator.speech.transcript.map(({ text }) => text),
  );
}

/** Simulates the next `distanceM` of the guided route, without parking. */
export function followPlan(page: Page, distanceM = Infinity): Promise<void> {
  return page.evaluate(
    (untilM) => fairmile.simulator.drivePlan({ untilM }),
    distanceM,
  );
}

export function missNextTurn(page: Page): Promise<void> {
  return page.evaluate(() => fairmile.simulator.missNextTurn());
}
