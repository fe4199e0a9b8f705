import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';
import { PROJECT_DIRECTORY } from '@dev/stack/directories';

const OUTPUT_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'screenshots',
  process.env.E2E_LAYOUT ?? '',
);
/**
 * The axe rules in `TAB_ORDER_RULES` check the browser's tab order, which a phone does not have.
 */
const TAB_ORDER_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];
const FAILING_IMPACTS = ['serious', 'critical'];
/**
 * `MAX_SCREENSHOT_COUNT` bounds the retries, because consecutive screenshots of a spinner always
 * differ.
 */
const MAX_SCREENSHOT_COUNT = 5;
const COLOR_SCHEME_TIMEOUT_MS = 3000;

/**
 * Retries until the app has the background of `colorScheme`. A render between `emulateMedia` and the
 * next frame can make Chromium omit the media query's change event.
 */
async function applyColorScheme(
  page: Page,
  colorScheme: 'light' | 'dark',
): Promise<void> {
  const isDark = colorScheme === 'dark';
  const { background } = isDark ? DARK_COLORS : LIGHT_COLORS;
  const channels = Buffer.from(background.slice(1), 'hex').join(', ');
  await expect(async () => {
    await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await expect(page.getByTestId('app-background')).toHaveCSS(
      'background-color',
      `rgb(${channels})`,
      { timeout: COLOR_SCHEME_TIMEOUT_MS },
    );
  }).toPass();
}

/**
 * Retries until two consecutive screenshots of `page` are equal, so that no transition is captured.
 */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  await expect(
    page.locator('[data-testid="map-content"][aria-busy="true"]'),
  ).toHaveCount(0);

  let previous = await page.screenshot({ animations: 'disabled' });
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count++) {
    const current = await page.screenshot({ animations: 'disabled' });
    if (current.equals(previous)) break;
    previous = current;
  }
  return previous;
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  // `setLegacyMode` runs axe in the page itself, which suffices without iframes.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(TAB_ORDER_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
      ),
    );
}

/** Writes `<stateName>-light.png` and `<stateName>-dark.png`, and checks both with axe. */
export async function captureState(
  page: Page,
  stateName: string,
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await applyColorScheme(page, colorScheme);
    const fileName = `${stateName}-${colorScheme}.png`;
    await writeFile(
      path.join(OUTPUT_DIRECTORY, fileName),
      await takeStableScreenshot(page),
    );
    expect
      .soft(
        await listAccessibilityViolations(page),
        `axe violations in ${fileName}`,
      )
      .toEqual([]);
  }
}
