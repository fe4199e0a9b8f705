import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { RouteComparison } from '@/hooks/plan/useRouteComparison';
import { getRouteTag, listRouteMarks } from '@/i18n/describeRoute';
import type { RankedRoute } from '@/services/planning/rankRoutes';
import type { RouteSearchResult } from '@/services/planning/RouteSearch';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/theme';

import { ScorePill } from './ScorePill';

/** Below `MIN_PILL_ICON_WINDOW_WIDTH`, "41 Moderate" and its icon overflow a third of the row. */
const MIN_PILL_ICON_WINDOW_WIDTH = 390;

/** Returns true above a `fontScale` of 1, where three tiles do not fit in one row. */
export function useHasStackedTiles(): boolean {
  return useTheme().fontScale > 1;
}

interface TileProps {
  result: RouteSearchResult;
  option: RankedRoute;
  isSelected: boolean;
  isAwaitingScore: boolean;
  isFullWidth: boolean;
  onPress: () => void;
}

function RouteTile({
  result: { saved },
  option,
  isSelected,
  isAwaitingScore,
  isFullWidth,
  onPress,
}: TileProps): ReactElement {
  const styles = useStyles();
  const { formatDistance, formatDuration } = useFormatter();
  const { width } = useWindowDimensions();
  const { route, score, scoreValue, isSaferChoice } = option;
  const hasIcon = isFullWidth || width >= MIN_PILL_ICON_WINDOW_WIDTH;
  const icon = isSaferChoice && !saved ? 'shield-checkmark' : 'shield';
  const tag = saved ? null : getRouteTag(option);
  const marks = listRouteMarks(route);
  const displayedScore = score ? scoreValue : (saved?.score ?? null);
  return (
    <Touchable
      testID='route-card'
      role='radio'
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isFullWidth ? styles.rowTile : styles.columnTile,
        isSelected && styles.selectedTile,
      ]}
    >
      {isAwaitingScore && displayedScore === null ? (
        <Skeleton width={64} height={23} radius={9} />
      ) : (
        <ScorePill score={displayedScore} icon={hasIcon ? icon : undefined} />
      )}
      <View style={styles.metrics}>
        <Text variant='heading' maxScale={1.4}>
          {formatDuration(route.durationS)}
        </Text>
        <Text variant='footnote' color='secondary' maxScale={1.6}>
          {formatDistance(option.distanceM)}
        </Text>
      </View>
      {tag && (
        <Text
          variant={isSaferChoice ? 'captionStrong' : 'caption'}
          color={isSaferChoice ? 'low' : 'secondary'}
          numberOfLines={option.hasLowerRiskPerVehicle ? 2 : 1}
          maxScale={1.6}
        >
          {tag}
        </Text>
      )}
      {marks.length > 0 && (
        <Text variant='label' color='moderate' maxScale={1.6}>
          {marks.join(' · ')}
        </Text>
      )}
    </Touchable>
  );
}

interface Props {
  result: RouteSearchResult;
  comparison: RouteComparison;
  /** `isClipped` is true when the sheet cannot show a whole column of tiles; the selected tile is then first. */
  isClipped: boolean;
  onPressSelected: () => void;
}

export function RouteTiles({
  result,
  comparison,
  isClipped,
  onPressSelected,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { ranking, selected, scoringStatus, selectRoute } = comparison;
  const isFullWidth = useHasStackedTiles() || ranking.length === 1;
  const options =
    isFullWidth && isClipped && selected
      ? [selected, ...ranking.filter((option) => option !== selected)]
      : ranking;
  return (
    <View
      role='radiogroup'
      aria-label={t('plan.routes')}
      style={[styles.tiles, !isFullWidth && styles.row]}
    >
      {options.map((option) => (
        <RouteTile
          key={option.route.polyline}
          result={result}
          option={option}
          isSelected={option === selected}
          isAwaitingScore={scoringStatus === 'downloading'}
          isFullWidth={isFullWidth}
          onPress={() =>
            option === selected ? onPressSelected() : selectRoute(option.route)
          }
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { gap: 6 },
  row: { flexDirection: 'row' },
  // `padding` and `borderWidth` have the same sum in `selectedTile`, so a selection moves no content.
  tile: {
    padding: 7,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control + 2,
  },
  selectedTile: {
    padding: 6,
    borderWidth: 2,
    borderColor: colors.primary.line,
  },
  columnTile: { flex: 1, flexBasis: 0, alignItems: 'flex-start', rowGap: 2 },
  rowTile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: 52,
  },
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
    maxWidth: '100%',
  },
}));
