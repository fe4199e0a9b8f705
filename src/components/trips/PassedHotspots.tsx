import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listDistinctPasses,
  listHeaviestPasses,
  type HotspotPass,
} from '@scoring';

import { HotspotRow } from '@/components/risk';
import { Button, ListCard, ListRow, Section } from '@/components/ui';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_STEP = 20;

/** Lists the hotspots of `passes` by descending weight. */
export function PassedHotspots({
  passes,
}: {
  passes: HotspotPass[];
}): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hotspotCount = listDistinctPasses(passes).length;
  return (
    <Section title={t('trips.detail.hotspots', { total: hotspotCount })}>
      <ListCard>
        {hotspotCount === 0 && (
          <ListRow
            icon='checkmark-circle'
            tone='low'
            title={t('trips.detail.noHotspots')}
          />
        )}
        {listHeaviestPasses(passes, rowCount).map(({ hotspot }, index) => (
          <HotspotRow
            key={`${hotspot.regionCode}-${hotspot.id}`}
            hotspot={hotspot}
            rank={index + 1}
          />
        ))}
        {hotspotCount > rowCount && (
          <Button
            variant='plain'
            label={t('trips.detail.showMoreHotspots')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </ListCard>
    </Section>
  );
}
