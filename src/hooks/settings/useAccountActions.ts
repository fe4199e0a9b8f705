import { useConfirmation } from '@/hooks/common/useConfirmation';
import { showErrorToast } from '@/hooks/common/toast';
import { i18n } from '@/i18n';
import type { UnsyncedChanges } from '@/services/account/AccountService';
import {
  useExportDataMutation,
  usePrepareSignOutMutation,
  useSignOutMutation,
} from '@/store/endpoints/account';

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
  const [exportData, exportState] = useExportDataMutation();
  const [prepareSignOut, preparation] = usePrepareSignOutMutation();
  const [signOut] = useSignOutMutation();

  async function confirmAndSignOut(): Promise<void> {
    const warnings = listSignOutWarnings(await prepareSignOut().unwrap());
    const losesData = warnings.length > 0;
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: i18n.t('settings.signOut.title'),
      message: losesData
        ? warnings.join(' ')
        : i18n.t('settings.signOut.synced'),
      confirmLabel: i18n.t(
        losesData ? 'settings.signOut.anyway' : 'settings.signOut.action',
      ),
      isDestructive: losesData,
    });
    if (isConfirmed) await signOut().unwrap();
  }

  return {
    isExporting: exportState.isLoading,
    isSigningOut: preparation.isLoading,
    exportData: () => void exportData().unwrap().catch(showErrorToast),
    signOut: () => void confirmAndSignOut().catch(showErrorToast),
  };
}
