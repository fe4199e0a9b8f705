import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/common/useAnnouncement';
import { BUTTON_HEIGHT, RADIUS } from '@/theme';

import { useHasStackedTiles } from './RouteTiles';

const TILE_KEYS = [0, 1, 2];

/**
 * Renders a placeholder with the height of `RouteSummary` and `RouteActions`, so that the sheet
 * does not move when the routes are loaded.
 */
export function RouteSummarySkeleton(): ReactElement {
  const { t } = useTranslation();
  const isStacked = useHasStackedTiles();
  useAnnouncement(t('plan.loading'));
  return (
    <>
      <View style={styles.header}>
        <Text variant='heading' maxScale={1.3}>
          {t('plan.loading')}
        </Text>
        <Skeleton width='70%' height={12} />
      </View>
      <View style={[styles.tiles, !isStacked && styles.row]}>
        {TILE_KEYS.map((key) => (
          <View key={key} style={!isStacked && styles.tile}>
            <Skeleton
              height={isStacked ? 52 : 84}
              radius={RADIUS.control + 2}
            />
          </View>
        ))}
      </View>
      <Skeleton height={BUTTON_HEIGHT - 4} radius={RADIUS.control} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 3, paddingBottom: 3 },
  tiles: { gap: 6 },
  row: { flexDirection: 'row' },
  tile: { flex: 1 },
});
