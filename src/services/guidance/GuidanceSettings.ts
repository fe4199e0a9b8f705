import type { ChangeFeed } from '@/services/ChangeFeed';
import type {
  UserValueKey,
  UserValueStore,
} from '@/services/session/UserValueStore';

export interface VoiceSettings {
  isMuted: boolean;
  /** `warnsOnEveryDrive` enables hotspot warnings on drives without a plan. */
  warnsOnEveryDrive: boolean;
  /** The one-time offer of `warnsOnEveryDrive` becomes `due` after the first drive on this phone. */
  warningOffer: 'notDue' | 'due' | 'answered';
}

const SETTINGS_KEY: UserValueKey<VoiceSettings> = {
  name: 'voiceSettings',
  defaultValue: {
    isMuted: false,
    warnsOnEveryDrive: false,
    warningOffer: 'notDue',
  },
};

/** `GuidanceSettings` values are not synced, because they depend on the device and the car. */
export class GuidanceSettings {
  constructor(
    private readonly userValues: UserValueStore,
    private readonly changes: ChangeFeed,
  ) {}

  getSettings(): Promise<VoiceSettings> {
    return this.userValues.getValue(SETTINGS_KEY);
  }

  setMuted(isMuted: boolean): Promise<void> {
    return this.updateSettings(() => ({ isMuted }));
  }

  /**
   * Also unmutes guidance when `warnsOnEveryDrive` is true, because the warnings would otherwise be
   * inaudible.
   */
  setWarnsOnEveryDrive(warnsOnEveryDrive: boolean): Promise<void> {
    return this.updateSettings(({ isMuted }) => ({
      warnsOnEveryDrive,
      isMuted: isMuted && !warnsOnEveryDrive,
      warningOffer: 'answered',
    }));
  }

  markWarningOfferDue(): Promise<void> {
    return this.updateSettings(({ warningOffer }) => ({
      warningOffer: warningOffer === 'answered' ? 'answered' : 'due',
    }));
  }

  private async updateSettings(
    getChanges: (settings: VoiceSettings) => Partial<VoiceSettings>,
  ): Promise<void> {
    await this.userValues.updateValue(SETTINGS_KEY, (settings) => ({
      ...settings,
      ...getChanges(settings),
    }));
    this.changes.publish('voiceSettings');
  }
}
