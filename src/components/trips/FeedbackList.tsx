import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RiskStretch } from '@scoring';

import { ScoreBadge } from '@/components/risk';
import { Button, Icon, ListCard, ListRow, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { formatRoadName } from '@/i18n/describeHotspot';
import type {
  FeedbackItem,
  SaferAlternative,
  TripAnalysis,
} from '@/services/trips/Trip';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

const INITIAL_ITEM_COUNT = 5;

/** An `extraS` below `SAME_TIME_S` rounds to 0 minutes. */
const SAME_TIME_S = 30;

interface Props {
  analysis: TripAnalysis;
  selectedItem: FeedbackItem | null;
  onToggle: (item: FeedbackItem) => void;
  onUseSaferRoute: () => void;
}

export function FeedbackList({
  analysis,
  selectedItem,
  onToggle,
  onUseSaferRoute,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { feedback, saferAlternative } = analysis;
  if (feedback.length === 0) return null;
  const visibleItems = isExpanded
    ? feedback
    : feedback.slice(0, INITIAL_ITEM_COUNT);

  function renderItem(item: FeedbackItem, index: number): ReactElement {
    if (item.kind === 'improved') {
      return (
        <ListRow
          key={index}
          icon='trending-down'
          tone='low'
          title={t('trips.feedback.improved', { points: item.value })}
          subtitle={t('trips.feedback.improvedNote')}
        />
      );
    }
    const isSelected = item === selectedItem;
    return (
      <View key={index}>
        <Touchable
          role='switch'
          aria-checked={isSelected}
          accessibilityHint={t('trips.feedback.showOnMap')}
          onPress={() => onToggle(item)}
        >
          {isSelected && <View style={styles.selection} />}
          {item.kind === 'highRiskStretch' && (
            <StretchRow stretch={item} isSelected={isSelected} />
          )}
          {item.kind === 'saferRouteExists' && saferAlternative && (
            <SaferRouteRow points={item.value} alternative={saferAlternative} />
          )}
        </Touchable>
        {item.kind === 'saferRouteExists' && saferAlternative && (
          <Button
            variant='tinted'
            icon='navigate'
            label={t('trips.feedback.useRoute')}
            onPress={onUseSaferRoute}
            style={styles.useRoute}
          />
        )}
      </View>
    );
  }

  return (
    <ListCard>
      {visibleItems.map(renderItem)}
      {visibleItems.length < feedback.length && (
        <Button
          variant='plain'
          label={t('trips.feedback.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}

function StretchRow({
  stretch,
  isSelected,
}: {
  stretch: RiskStretch;
  isSelected: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const distance = formatDistance(stretch.endM - stretch.startM);
  return (
    <ListRow
      icon='warning'
      tone='high'
      title={t('trips.feedback.stretch')}
      subtitle={
        stretch.roadName
          ? t('trips.feedback.stretchAlong', {
              distance,
              road: formatRoadName(stretch.roadName),
            })
          : t('trips.feedback.stretchFrom', {
              distance,
              offset: formatDistance(stretch.startM),
            })
      }
      trailing={
        <Icon
          name={isSelected ? 'locate' : 'locate-outline'}
          color={isSelected ? 'primary' : 'secondary'}
        />
      }
    />
  );
}

function SaferRouteRow({
  points,
  alternative,
}: {
  points: number;
  alternative: SaferAlternative;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { extraS, score, via } = alternative;
  const time =
    Math.abs(extraS) < SAME_TIME_S
      ? t('trips.feedback.sameTime')
      : t(extraS > 0 ? 'trips.feedback.longer' : 'trips.feedback.shorter', {
          duration: formatDuration(Math.abs(extraS)),
        });
  return (
    <ListRow
      icon='git-branch-outline'
      tone='low'
      title={t('trips.feedback.saferRoute', { points })}
      subtitle={
        via
          ? t('trips.feedback.via', { road: formatRoadName(via), time })
          : t('trips.feedback.alternative', { time })
      }
      trailing={<ScoreBadge score={score} />}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  useRoute: { margin: 14, marginTop: SPACING.xs },
  selection: {
    position: 'absolute',
    inset: 3,
    borderWidth: 2,
    borderColor: colors.primary.line,
    borderRadius: RADIUS.card - 3,
  },
}));
