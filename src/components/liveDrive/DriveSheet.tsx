import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner, Button, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useElapsedTime } from '@/hooks/recording/useElapsedTime';
import type { GuidanceView } from '@/services/guidance/guidanceView';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import { createStyleHook, RADIUS, SHADOWS, SPACING, useTheme } from '@/theme';

const MAX_TEXT_SCALE = 1.3;

interface Props {
  drive: LiveDrive;
  view: GuidanceView | null;
  isEnding: boolean;
  onEnd: () => void;
}

export function DriveSheet({
  drive,
  view,
  isEnding,
  onEnd,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const hasArrived = view?.navigation?.status === 'arrived';
  return (
    <View
      style={[
        styles.sheet,
        { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
      ]}
    >
      {drive.isSaverForced && (
        <Banner icon='battery-dead' message={t('guidance.lowBattery')} />
      )}
      <View style={hasArrived || hasLargeText ? styles.column : styles.row}>
        <DriveSummary drive={drive} view={view} />
        <Button
          label={t('guidance.end')}
          {...(hasArrived ? { icon: 'flag' } : { variant: 'tinted' })}
          isLoading={isEnding}
          onPress={onEnd}
        />
      </View>
    </View>
  );
}

function DriveSummary({
  drive,
  view,
}: Pick<Props, 'drive' | 'view'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatTime, getDistanceParts } =
    useFormatter();
  const elapsed = useElapsedTime(drive.startedAt);
  const distance = t('units.distance', {
    ...getDistanceParts(drive.distanceM),
  });
  const mode = t(`recording.modes.${drive.mode}`);
  const drivenLabel = t('guidance.summary.driven', { elapsed, distance, mode });

  if (!view?.navigation) {
    return (
      <SummaryLayout
        figure={elapsed}
        detail={distance}
        status={`${t('guidance.recording')} · ${mode}`}
        accessibilityLabel={drivenLabel}
      />
    );
  }
  const status = `${elapsed} · ${distance} · ${mode}`;
  if (view.navigation.status === 'arrived') {
    const detail = t('guidance.summary.arrived');
    return (
      <SummaryLayout
        detail={detail}
        status={status}
        accessibilityLabel={`${detail}. ${drivenLabel}`}
      />
    );
  }
  const { remainingS, remainingM } = view.navigation;
  const remaining = {
    time: formatTime(view.time + 1000 * remainingS),
    duration: formatDuration(remainingS),
    distance: formatDistance(remainingM),
  };
  return (
    <SummaryLayout
      figure={remaining.time.replace(/\s*[AP]M$/i, '')}
      detail={`${remaining.duration} · ${remaining.distance}`}
      status={status}
      accessibilityLabel={`${t('guidance.summary.arrival', remaining)}. ${drivenLabel}`}
    />
  );
}

interface LayoutProps {
  figure?: string;
  detail: string;
  status: string;
  accessibilityLabel: string;
}

function SummaryLayout({
  figure,
  detail,
  status,
  accessibilityLabel,
}: LayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role='group'
      aria-label={accessibilityLabel}
      style={styles.summary}
    >
      <View style={styles.headline}>
        {figure ? (
          <Text variant='display' maxScale={1.15} isTabular>
            {figure}
          </Text>
        ) : null}
        <Text
          variant={figure ? 'button' : 'title'}
          maxScale={MAX_TEXT_SCALE}
          isTabular
        >
          {detail}
        </Text>
      </View>
      <View style={styles.status}>
        <View style={styles.recordingDot} />
        <Text
          variant='caption'
          color='secondary'
          maxScale={MAX_TEXT_SCALE}
          isTabular
        >
          {status}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    gap: SPACING.md,
    paddingTop: 20,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  column: { gap: SPACING.md },
  summary: { flexGrow: 1, flexShrink: 1, gap: 2 },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  recordingDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.high.line,
  },
}));
