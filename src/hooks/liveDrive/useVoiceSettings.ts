import { showErrorToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { VoiceSettings } from '@/services/guidance/GuidanceSettings';
import { useGetVoiceSettingsQuery } from '@/store/endpoints/guidance';

interface VoiceSettingsState {
  /** `settings` is undefined until the first read completes. */
  settings: VoiceSettings | undefined;
  setMuted: (isMuted: boolean) => void;
  setWarnsOnEveryDrive: (isEnabled: boolean) => void;
}

export function useVoiceSettings(): VoiceSettingsState {
  const { guidance, guidanceSettings } = useServices();
  return {
    settings: useGetVoiceSettingsQuery().data,
    setMuted: (isMuted) =>
      void guidance.setMuted(isMuted).catch(showErrorToast),
    setWarnsOnEveryDrive: (isEnabled) =>
      void guidanceSettings
        .setWarnsOnEveryDrive(isEnabled)
        .catch(showErrorToast),
  };
}
