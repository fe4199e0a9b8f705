import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useGetSyncStatusQuery } from '@/store/endpoints/trips';

interface DataExport {
  isExporting: boolean;
  isStorageFull: boolean;
  exportData: () => void;
}

export function useDataExport(): DataExport {
  const { t } = useTranslation();
  const { dataExporter } = useServices();
  const { runCommand, isRunning } = useCommand();
  const { data: syncStatus } = useGetSyncStatusQuery();

  async function shareExport(): Promise<void> {
    const scope = await dataExporter.shareExport();
    if (scope === 'phoneOnly') showToast(t('settings.data.exportedPhoneOnly'));
  }

  return {
    isExporting: isRunning,
    isStorageFull: syncStatus?.isStorageFull ?? false,
    exportData: () => void runCommand(shareExport).catch(showErrorToast),
  };
}
