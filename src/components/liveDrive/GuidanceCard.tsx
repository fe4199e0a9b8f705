import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ManeuverIcon } from '@/components/recording/ManeuverIcon';
import { Icon, IconTile, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { PlanGuidance } from '@/hooks/recording/usePlanGuidance';
import { formatHotspotName } from '@/i18n/describeHotspot';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

const STATUS_ICONS = {
  approaching: { name: 'navigate', color: 'primary' },
  offRoute: { name: 'alert-circle', color: 'moderate' },
  arrived: { name: 'checkmark-circle', color: 'low' },
} as const;

/** Renders `guidance.nextTurn`, or a status message when `guidance.status` is not `onRoute`. */
export function GuidanceCard({
  guidance,
}: {
  guidance: PlanGuidance;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { status, nextTurn, offsetM } = guidance;

  if (status !== 'onRoute') {
    return (
      <CardLayout
        isAlert
        icon={<Icon size={32} {...STATUS_ICONS[status]} />}
        {...t(`recording.live.${status}`, { returnObjects: true })}
      />
    );
  }
  if (!nextTurn) return null;
  return (
    <CardLayout
      icon={<ManeuverIcon type={nextTurn.type} size={38} />}
      title={formatDistance(nextTurn.offsetM - offsetM)}
      message={nextTurn.instruction.replace(/\.$/, '')}
    />
  );
}

export function HotspotAhead({
  guidance,
}: {
  guidance: PlanGuidance;
}): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [pass] = guidance.hotspotsAhead;
  if (!pass || guidance.status !== 'onRoute') return null;

  const distance = formatDistance(pass.offsetM - guidance.offsetM);
  return (
    <View accessible style={styles.hotspot}>
      <IconTile icon='warning' tone='high' size={40} />
      <View style={styles.texts}>
        <Text variant='bodyStrong' maxScale={1.3} isTabular>
          {t('recording.live.hotspotAhead', { distance })}
        </Text>
        <Text
          variant='caption'
          color='secondary'
          maxScale={1.3}
          numberOfLines={1}
        >
          {formatHotspotName(pass.hotspot)}
        </Text>
      </View>
    </View>
  );
}

interface CardProps {
  icon: ReactNode;
  title: string;
  message: string;
  isAlert?: boolean;
}

function CardLayout({
  icon,
  title,
  message,
  isAlert = false,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role={isAlert ? 'alert' : undefined} style={styles.card}>
      {icon}
      <View style={styles.texts}>
        <Text variant={isAlert ? 'heading' : 'title'} maxScale={1.3} isTabular>
          {title}
        </Text>
        <Text
          variant={isAlert ? 'caption' : 'bodyStrong'}
          maxScale={1.3}
          numberOfLines={3}
        >
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  hotspot: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
}));
