import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Hotspot } from '@scoring';

import { ListCard, ListRow, Section, Skeleton } from '@/components/ui';
import { useHotspotVisits } from '@/hooks/scoreDetails/useHotspotVisits';
import { RADIUS } from '@/theme';

const ROW_HEIGHT = 60;

export function VisitSection({ hotspot }: { hotspot: Hotspot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visits = useHotspotVisits(hotspot);
  const tripId = visits?.tripId;
  return (
    <Section title={t('scoreDetails.hotspot.visits.title')}>
      {visits ? (
        <ListCard>
          <ListRow
            icon='car'
            tone={tripId ? 'primary' : 'neutral'}
            title={visits.title}
            subtitle={visits.subtitle}
            onPress={
              tripId ? () => navigation.navigate('Trip', { tripId }) : undefined
            }
          />
        </ListCard>
      ) : (
        <Skeleton height={ROW_HEIGHT} radius={RADIUS.card} />
      )}
    </Section>
  );
}
