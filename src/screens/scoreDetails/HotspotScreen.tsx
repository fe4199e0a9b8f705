import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createHotspotMarker, MapCanvas } from '@/components/map';
import { CrashCountTiles } from '@/components/scoreDetails/CrashCountTiles';
import { SourceSection } from '@/components/scoreDetails/SourceSection';
import { Screen, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { formatHotspotName } from '@/i18n/describeHotspot';
import type { ScreenProps } from '@/navigators/routes';
import type { MapCamera } from '@/platform/map';
import { RADIUS, SPACING } from '@/theme';

const MAP_HEIGHT = 320;
const MAP_SPAN_M = 500;

export function HotspotScreen({ route }: ScreenProps<'Hotspot'>): ReactElement {
  const { hotspot } = route.params;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const camera = useMemo<MapCamera>(
    () => ({ kind: 'center', center: hotspot, spanM: MAP_SPAN_M }),
    [hotspot],
  );
  const name = formatHotspotName(hotspot);
  const crashCount = hotspot.fatal + hotspot.serious + hotspot.slight;

  return (
    <Screen title={t('scoreDetails.hotspot.title')}>
      <View style={styles.map}>
        <MapCanvas
          camera={camera}
          isInteractive={false}
          markers={[createHotspotMarker(hotspot)]}
          accessibilityLabel={t('scoreDetails.hotspot.mapLabel', { name })}
        />
      </View>
      <View style={styles.text}>
        <Text role='heading' variant='title'>
          {name}
        </Text>
        <Text color='secondary'>
          {t('scoreDetails.hotspot.crashCount', { count: crashCount })}{' '}
          {t('scoreDetails.hotspot.period', { count: hotspot.periodYears })}
        </Text>
      </View>
      <CrashCountTiles counts={hotspot} />
      <Text variant='caption' color='secondary' style={styles.text}>
        {t('scoreDetails.hotspot.contribution', {
          points: formatNumber(hotspot.weight, 1),
        })}
      </Text>
      <SourceSection regionCodes={[hotspot.regionCode]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' },
  text: { marginHorizontal: SPACING.xs },
});
