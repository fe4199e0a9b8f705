import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCrashCount } from '@scoring';

import { createHotspotBadgeMarker, MapCanvas } from '@/components/map';
import { CrashCountTiles } from '@/components/scoreDetails/CrashCountTiles';
import { PatternSection } from '@/components/scoreDetails/PatternSection';
import { SourceSection } from '@/components/scoreDetails/SourceSection';
import { VisitSection } from '@/components/scoreDetails/VisitSection';
import { Banner, Screen, Section, Text } from '@/components/ui';
import { useHotspotDetails } from '@/hooks/scoreDetails/useHotspotDetails';
import { formatCrashSource } from '@/i18n/describeCrashSource';
import { formatHotspotName } from '@/i18n/describeHotspot';
import type { ScreenProps } from '@/navigators/routes';
import type { MapCamera } from '@/platform/map';
import { RADIUS, SPACING } from '@/theme';

const MAP_HEIGHT = 168;
const MAP_SPAN_M = 400;

export function HotspotScreen({ route }: ScreenProps<'Hotspot'>): ReactElement {
  const { t } = useTranslation();
  const { hotspot, dataset, isOutdated } = useHotspotDetails(
    route.params.hotspot,
  );
  const { lat, lon } = hotspot;
  const camera = useMemo<MapCamera>(
    () => ({ kind: 'center', center: { lat, lon }, spanM: MAP_SPAN_M }),
    [lat, lon],
  );
  const name = formatHotspotName(hotspot);

  return (
    <Screen title={t('scoreDetails.hotspot.title')}>
      <View style={styles.map}>
        <MapCanvas
          camera={camera}
          isInteractive={false}
          markers={[createHotspotBadgeMarker(hotspot)]}
          accessibilityLabel={t('scoreDetails.hotspot.mapLabel', { name })}
        />
      </View>
      <View style={styles.text}>
        <Text role='heading' variant='title'>
          {name}
        </Text>
        <Text variant='caption' color='secondary'>
          {t('scoreDetails.hotspot.crashCount', {
            count: getCrashCount(hotspot),
          })}{' '}
          {t('scoreDetails.hotspot.period', { count: hotspot.periodYears })}
          {dataset && ` · ${formatCrashSource(dataset.source)}`}
        </Text>
      </View>
      {isOutdated && (
        <Banner message={t('scoreDetails.source.earlierHotspot')} />
      )}
      <PatternSection hotspot={hotspot} />
      <Section title={t('scoreDetails.hotspot.severityTitle')}>
        <CrashCountTiles counts={hotspot} />
      </Section>
      <VisitSection hotspot={hotspot} />
      <SourceSection regionCodes={[hotspot.regionCode]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: RADIUS.card, overflow: 'hidden' },
  text: { marginHorizontal: SPACING.xs },
});
