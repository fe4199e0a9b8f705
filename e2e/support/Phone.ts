import { expect, type Page } from '@playwright/test';

import type { PermissionKind } from '@/platform/recording';
import type { Credentials, SampleDriverName } from '@dev/seed/sampleDrivers';
import type { PreviewConfig } from '@dev/stack/previewConfig';

import { getPhoneLayout } from './phoneLayout';
import { createAccount, getStackUrls } from './stack';

const LAUNCH_TIMEOUT_MS = 90_000;

type TabName = 'Plan' | 'Trips' | 'Insights' | 'Settings';

interface OpenOptions {
  /** When `isOnboarded` is false, the app opens on the permission steps with no permission granted. */
  isOnboarded?: boolean;
  /**
   * `deniedPermission` is the one permission that is revoked after `isOnboarded` has granted all of
   * them.
   */
  deniedPermission?: PermissionKind;
  config?: Partial<PreviewConfig>;
}

/** `Phone` is the page object for the app in one browser context, which has isolated storage. */
export class Phone {
  readonly pageErrors: Error[] = [];

  constructor(
    readonly page: Page,
    private readonly layout = getPhoneLayout(),
  ) {
    page.on('pageerror', (error) => this.pageErrors.push(error));
  }

  async openSignedOut({
    config,
  }: Pick<OpenOptions, 'config'> = {}): Promise<void> {
    const { appUrl, apiUrl, basemapUrl, insurerControlUrl } = getStackUrls();
    const { fontScale, safeAreaInsets } = this.layout;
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
    // `routeWebSocket` blocks Metro's WebSocket, which reloads the page on every file change.
    await this.page.routeWebSocket(/./, () => undefined);
    await this.page.goto(appUrl);
    await this.waitForLaunch();
  }

  /** Signs in with `credentials` and waits for the first sync. */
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
    // Sign-in navigated to the permission steps, which stay open while `deniedPermission` is missing.
    if (isOnboarded && deniedPermission) await this.restartApp();
  }

  async openAsNewDriver(options?: OpenOptions): Promise<Credentials> {
    const credentials = await createAccount();
    await this.openAs(credentials, options);
    return credentials;
  }

  /** Signs in to a new account that has a copy of the trips of sample driver `name`. */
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

  /** Reloads `page`, which discards in-memory state and keeps persistent storage. */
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
