import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { TripActionHandlers } from '@/hooks/trips/useTripDetail';

interface Props {
  isExcluded: boolean;
  actions: TripActionHandlers;
}

export function TripActions({ isExcluded, actions }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      <ListRow
        icon='pencil'
        title={t('trips.rename.action')}
        trailing={false}
        onPress={actions.startRenaming}
      />
      <ListRow
        icon={isExcluded ? 'car-sport' : 'person'}
        title={t(
          isExcluded ? 'trips.exclude.undoAction' : 'trips.exclude.action',
        )}
        subtitle={isExcluded ? undefined : t('trips.exclude.note')}
        trailing={false}
        onPress={actions.toggleExcluded}
      />
      <ListRow
        icon='trash'
        isDestructive
        title={t('trips.delete.action')}
        trailing={false}
        onPress={actions.deleteTrip}
      />
    </ListCard>
  );
}
