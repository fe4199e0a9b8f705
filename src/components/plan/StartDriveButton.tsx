import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useStartPlannedDrive } from '@/hooks/plan/useStartPlannedDrive';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';

interface Props {
  result: RouteSearchResult;
  selected: RankedRoute;
}

export function StartDriveButton({ result, selected }: Props): ReactElement {
  const { t } = useTranslation();
  const { startPlannedDrive, isStarting } = useStartPlannedDrive(
    result,
    selected,
  );
  return (
    <Button
      icon='navigate'
      label={t('common.startDrive')}
      isLoading={isStarting}
      onPress={startPlannedDrive}
    />
  );
}
