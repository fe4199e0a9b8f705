import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import {
  type ConfirmationRequest,
  useConfirmation,
} from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { i18n } from '@/i18n';
import type { UnsyncedChanges } from '@/services/account/AccountService';

function listWarnings(changes: UnsyncedChanges): string[] {
  const counts = [
    ['newTrips', changes.newTripCount],
    ['editedTrips', changes.editedTripCount],
    ['plans', changes.planCount],
    ['deletions', changes.deletionCount],
  ] as const;
  const flags = [
    ['preferences', changes.hasPreferenceEdits],
    ['withdrawal', changes.hasConsentWithdrawal],
    ['recording', changes.isRecording],
  ] as const;
  return [
    ...counts
      .filter(([, count]) => count > 0)
      .map(([key, count]) => i18n.t(`settings.signOut.${key}`, { count })),
    ...flags
      .filter(([, isSet]) => isSet)
      .map(([key]) => i18n.t(`settings.signOut.${key}`)),
  ];
}

function createDialog(changes: UnsyncedChanges): ConfirmationRequest {
  const warnings = listWarnings(changes);
  if (changes.syncStatus === 'expired') {
    return {
      icon: 'trash',
      title: i18n.t('settings.removeData.title'),
      message: [...warnings, i18n.t('settings.removeData.message')].join(' '),
      confirmLabel: i18n.t('settings.removeData.confirm'),
      isDestructive: true,
    };
  }
  const hasDataLoss = warnings.length > 0;
  return {
    icon: 'log-out',
    title: i18n.t('settings.signOut.title'),
    message: hasDataLoss
      ? warnings.join(' ')
      : i18n.t(`settings.signOut.${changes.syncStatus}`),
    confirmLabel: i18n.t(
      hasDataLoss ? 'settings.signOut.anyway' : 'settings.signOut.action',
    ),
    isDestructive: hasDataLoss,
  };
}

export function useSignOut(): { isSigningOut: boolean; signOut: () => void } {
  const requestConfirmation = useConfirmation();
  const { account } = useServices();
  const { runCommand, isRunning } = useCommand();

  async function confirmAndSignOut(): Promise<void> {
    const changes = await runCommand(() => account.prepareSignOut());
    if (changes && (await requestConfirmation(createDialog(changes))))
      await account.signOut();
  }

  return {
    isSigningOut: isRunning,
    signOut: () => void confirmAndSignOut().catch(showErrorToast),
  };
}
