import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';

interface ExpiredRecording {
  /**
   * `isRecording` is true when detection is enabled or a drive is being recorded, and null until
   * the recorder status is loaded.
   */
  isRecording: boolean | null;
  isStopping: boolean;
  stopRecording: () => void;
}

export function useExpiredRecording(): ExpiredRecording {
  const { account } = useServices();
  const { runCommand, isRunning } = useCommand();
  const { data: status } = useGetRecorderStatusQuery();
  return {
    isRecording: status
      ? !status.isDetectionOff || status.drive !== null
      : null,
    isStopping: isRunning,
    stopRecording: () =>
      void runCommand(() => account.stopRecording()).catch(showErrorToast),
  };
}
