import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { findLocationBlocker } from '@/services/recording/PermissionService';
import type { DrivePlan } from '@/services/guidance/DrivePlan';

interface StartDriveState {
  /**
   * `startDrive` starts a manual drive and opens Live drive, or shows a dialog with the
   * `LocationBlocker`.
   */
  startDrive: (plan?: DrivePlan) => void;
  isStarting: boolean;
}

export function useStartDrive(): StartDriveState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, links, permissions, recorder } = useServices();
  const requestConfirmation = useConfirmation();
  const { runCommand, isRunning } = useCommand();

  async function showBlockerDialog(): Promise<void> {
    const blocker = findLocationBlocker(await permissions.getStatus());
    const reason =
      blocker === null || blocker === 'background' ? 'gpsRefused' : blocker;
    const shouldOpenSettings = await requestConfirmation({
      title: t('recording.start.title'),
      message: t(`recording.start.${reason}`),
      confirmLabel: t('common.openSettings'),
      icon: 'location',
    });
    if (shouldOpenSettings) await links.openSystemSettings();
  }

  async function startDrive(plan?: DrivePlan): Promise<void> {
    if (!plan && (await recorder.getStatus()).drive)
      return navigation.navigate('LiveDrive');
    if ((await permissions.getStatus()).foreground === 'undetermined') {
      await permissions.requestPermission('foreground');
    }
    if (!(await recorder.startManualDrive(plan))) return showBlockerDialog();
    haptics.playSuccess();
    navigation.navigate('LiveDrive');
  }

  return {
    startDrive: (plan) =>
      void runCommand(() => startDrive(plan)).catch(showErrorToast),
    isStarting: isRunning,
  };
}
