import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { describeWhatToWatch } from '@/i18n/describeGuidance';
import { formatHotspotName } from '@/i18n/describeHotspot';
import type { HotspotAhead } from '@/services/guidance/hotspotsAhead';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

/** `formatDistance` rounds a distance below `MIN_SHOWN_DISTANCE_M` to 0. */
const MIN_SHOWN_DISTANCE_M = 10;

export function HotspotCard({
  hotspot,
  distanceM,
}: HotspotAhead): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(
    Math.max(MIN_SHOWN_DISTANCE_M, distanceM),
  );
  return (
    <View accessible style={styles.card}>
      <Icon name='warning' size={28} color='high' />
      <View style={styles.texts}>
        <Text variant='heading' color='high' maxScale={1.2} isTabular>
          {t('guidance.hotspot.title', { distance })}
        </Text>
        <Text variant='bodyStrong' maxScale={1.2} numberOfLines={1}>
          {describeWhatToWatch(hotspot) ?? formatHotspotName(hotspot)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.high.tint,
    ...SHADOWS.floating,
  },
  texts: { flex: 1 },
}));
