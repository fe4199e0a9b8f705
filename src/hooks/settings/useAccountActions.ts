import { showErrorToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useConfirmation } from '@/hooks/common/useConfirmation';
import { useServices } from '@/hooks/common/useServices';
import { i18n } from '@/i18n';
import type { UnsyncedChanges } from '@/services/account/AccountService';

interface AccountActions {
  isExporting: boolean;
  isSigningOut: boolean;
  exportData: () => void;
  signOut: () => void;
}

function listSignOutWarnings({
  tripCount,
  hasOtherChanges,
  hasConsentWithdrawal,
  isRecording,
}: UnsyncedChanges): string[] {
  return [
    tripCount > 0 &&
      i18n.t('settings.signOut.unsyncedTrips', { count: tripCount }),
    tripCount === 0 &&
      hasOtherChanges &&
      i18n.t('settings.signOut.otherChanges'),
    hasConsentWithdrawal && i18n.t('settings.signOut.withdrawal'),
    isRecording && i18n.t('settings.signOut.recording'),
  ].filter((warning) => warning !== false);
}

export function useAccountActions(): AccountActions {
  const requestConfirmation = useConfirmation();
  const { account, dataExporter } = useServices();
  const exportCommand = useCommand();
  const signOutCommand = useCommand();

  async function confirmAndSignOut(): Promise<void> {
    const warnings = listSignOutWarnings(
      await signOutCommand.runCommand(() => account.prepareSignOut()),
    );
    const hasDataLoss = warnings.length > 0;
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: i18n.t('settings.signOut.title'),
      message: hasDataLoss
        ? warnings.join(' ')
        : i18n.t('settings.signOut.synced'),
      confirmLabel: i18n.t(
        hasDataLoss ? 'settings.signOut.anyway' : 'settings.signOut.action',
      ),
      isDestructive: hasDataLoss,
    });
    if (isConfirmed) await account.signOut();
  }

  return {
    isExporting: exportCommand.isRunning,
    isSigningOut: signOutCommand.isRunning,
    exportData: () =>
      void exportCommand
        .runCommand(() => dataExporter.shareExport())
        .catch(showErrorToast),
    signOut: () => void confirmAndSignOut().catch(showErrorToast),
  };
}
