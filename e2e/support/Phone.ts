import { expect, type Page } from '@playwright/test';

import type { PermissionKind } from '@/platform/recording';
import type { Credentials, SampleDriverName } from '@dev/seed/sampleDrivers';
import type { PreviewConfig } from '@dev/stack/previewConfig';

import { getPhoneLayout } from './phoneLayout';
import { createAccount, getStackUrls } from './stack';

const LAUNCH_TIMEOUT_MS = 90_000;

type TabName = 'Plan' | 'Trips' | 'Insights' | 'Settings';

interface OpenOptions {
  /** False stops at the permission steps, with nothing granted. */
  isOnboarded?: boolean;
  /** An onboarded phone has every permission but this one. */
  deniedPermission?: PermissionKind;
  config?: Partial<PreviewConfig>;
}

/** The app in one browser context, which has its own storage as a phone does. */
export class Phone {
  readonly pageErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  async openSignedOut({
    config,
  }: Pick<OpenOptions, 'config'> = {}): Promise<void> {
    const { appUrl, apiUrl, basemapUrl, insurerControlUrl } = getStackUrls();
    const { fontScale, safeAreaInsets } = getPhoneLayout();
    await this.page.addInitScript(
      (overrides) => {
        globalThis.previewConfigOverrides = overrides;
      },
      {
        apiUrl,
        basemapUrl,
        insurerControlUrl,
        fontScale,
        safeAreaInsets,
        isPanelVisible: false,
        ...config,
      },
    );
    // The only WebSocket is Metro's, which would reload the page whenever a file is saved.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.goto(appUrl);
    await this.waitForLaunch();
  }

  /** Signs in to an existing account, and waits for its trips. */
  async openAs(
    credentials: Credentials,
    { isOnboarded = true, deniedPermission, config }: OpenOptions = {},
  ): Promise<void> {
    await this.openSignedOut({ config });
    const syncResult = await this.page.evaluate(
      async (setup) => {
        const { services, simulator } = globalThis.fairmile;
        if (setup.isOnboarded) await simulator.grantPermissions();
        if (setup.deniedPermission)
          await simulator.revokePermission(setup.deniedPermission);
        await services.account.signIn(setup.credentials);
        const result = await services.sync.syncNow();
        if (setup.isOnboarded) await services.account.finishOnboarding();
        return result;
      },
      {
        credentials,
        isOnboarded,
        deniedPermission,
      },
    );
    expect(syncResult).toMatchObject({ errorCode: null });
    // The permission steps opened at sign-in, and stay open while a permission is missing.
    if (isOnboarded && deniedPermission) await this.restartApp();
  }

  async openAsNewDriver(options?: OpenOptions): Promise<Credentials> {
    const credentials = await createAccount();
    await this.openAs(credentials, options);
    return credentials;
  }

  /** Signs in to a private copy of the driver, which the test may change freely. */
  async openAsSampleDriver(
    name: SampleDriverName,
    options?: OpenOptions,
  ): Promise<Credentials> {
    const credentials = await createAccount(name);
    await this.openAs(credentials, options);
    return credentials;
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Ends the app's process and launches it again; what it stored remains. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitForLaunch();
  }

  private async waitForLaunch(): Promise<void> {
    const hasLaunchEnded = async (): Promise<boolean> =>
      this.pageErrors.length > 0 ||
      this.page.evaluate(() => 'fairmile' in globalThis);
    await expect
      .poll(hasLaunchEnded, { timeout: LAUNCH_TIMEOUT_MS })
      .toBe(true);
    expect(this.pageErrors).toEqual([]);
  }
}
