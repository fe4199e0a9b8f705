import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/hooks/common/toast';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { findLocationBlocker } from '@/services/recording/PermissionService';
import type { RouteOption } from '@/services/planning/RoutingService';
import {
  useRequestPermissionMutation,
  useStartDriveMutation,
} from '@/store/endpoints/recording';

interface StartDriveState {
  /** Starts a manual drive and opens Live drive, or explains what prevents it. */
  startDrive: (plan?: RouteOption) => void;
  isStarting: boolean;
}

export function useStartDrive(): StartDriveState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics, links, permissions, recorder } = useServices();
  const requestConfirmation = useConfirmation();
  const [requestPermission] = useRequestPermissionMutation();
  const [start, { isLoading: isStarting }] = useStartDriveMutation();

  async function explainRefusal(): Promise<void> {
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

  async function openDrive(plan: RouteOption | null): Promise<void> {
    if (!plan && (await recorder.getStatus()).drive)
      return navigation.navigate('LiveDrive');
    if ((await permissions.getStatus()).foreground === 'undetermined') {
      await requestPermission('foreground').unwrap();
    }
    if (!(await start(plan).unwrap())) return explainRefusal();
    haptics.playSuccess();
    navigation.navigate('LiveDrive');
  }

  return {
    startDrive: (plan) => void openDrive(plan ?? null).catch(showErrorToast),
    isStarting,
  };
}
