import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { LiveDrive } from '@/services/recording/recorderStatus';

export function RecordingCard({ drive }: { drive: LiveDrive }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatTime } = useFormatter();
  return (
    <ListCard>
      <ListRow
        title={t('trips.recording.title')}
        subtitle={t('trips.recording.subtitle', {
          time: formatTime(drive.startedAt),
          distance: formatDistance(drive.distanceM),
        })}
        leading={<IconTile icon='radio-button-on' tone='high' size={56} />}
        onPress={() => navigation.navigate('LiveDrive')}
      />
    </ListCard>
  );
}
