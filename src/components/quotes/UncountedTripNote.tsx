import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useUncountedReason } from '@/hooks/quotes/useUncountedReason';

export function UncountedTripNote({
  tripId,
}: {
  tripId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const reason = useUncountedReason(tripId);
  if (!reason) return null;

  const isTemporary = reason === 'unsynced' || reason === 'pending';
  return (
    <ListCard>
      <ListRow
        icon={isTemporary ? 'time' : 'shield-outline'}
        tone='neutral'
        title={t(`quotes.tripNote.${isTemporary ? 'waitingTitle' : 'title'}`)}
        subtitle={t(`quotes.tripNote.${reason}`)}
      />
    </ListCard>
  );
}
