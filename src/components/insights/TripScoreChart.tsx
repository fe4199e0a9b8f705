import { scaleBand, scaleLinear } from 'd3-scale';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { ScoredTrip } from '@/services/insights/Insights';
import { SPACING, useTheme } from '@/theme';
import {
  getRiskBand,
  MAX_LOW_SCORE,
  MAX_MODERATE_SCORE,
  MAX_SCORE,
  type RiskBand,
} from '@scoring';

const PLOT_HEIGHT = 124;
const PLOT_INSET = 8;
const AXIS_WIDTH = 30;
const AXIS_TEXT_SCALE = 1.2;
const MAX_BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 4;
const GRID_SCORES = [0, MAX_LOW_SCORE, MAX_MODERATE_SCORE, MAX_SCORE];

const getY = scaleLinear(
  [0, MAX_SCORE],
  [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
);

interface Props {
  /** `trips` is non-empty and sorted by ascending `startedAt`. */
  trips: ScoredTrip[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/**
 * Exposes `summary` to screen readers instead of the bars. Screen reader users select a trip with
 * the buttons of `TripScoreCard`.
 */
export function TripScoreChart({
  trips,
  selectedIndex,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const scores = trips.map(({ score }) => score);
  const dates = trips.map(({ startedAt }) => formatDate(startedAt));
  const countTrips = (band: RiskBand) =>
    scores.filter((score) => getRiskBand(score) === band).length;
  const summary = t('insights.chart.summary', {
    count: trips.length,
    from: dates[0],
    to: dates[dates.length - 1],
    min: Math.min(...scores),
    max: Math.max(...scores),
    low: countTrips('low'),
    moderate: countTrips('moderate'),
    high: countTrips('high'),
  });

  return (
    <View accessible role='img' aria-label={summary}>
      <ScoreAxis />
      <View
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Bars scores={scores} selectedIndex={selectedIndex} width={width} />
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {trips.map((trip, index) => (
            <Pressable
              key={trip.id}
              testID='trip-score-bar'
              accessible={false}
              style={styles.column}
              onPress={() => onSelect(index)}
            />
          ))}
        </View>
      </View>
      <DateAxis dates={dates} />
    </View>
  );
}

interface BarsProps {
  scores: number[];
  selectedIndex: number;
  width: number;
}

function Bars({ scores, selectedIndex, width }: BarsProps): ReactElement {
  const { colors } = useTheme();
  const getX = scaleBand([...scores.keys()], [0, width]);
  const barWidth = Math.min(MAX_BAR_WIDTH, 0.62 * getX.step());
  const selectionWidth = Math.min(getX.step(), barWidth + SPACING.md);
  const getCenterX = (index: number) => (getX(index) ?? 0) + getX.step() / 2;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Rect
        x={getCenterX(selectedIndex) - selectionWidth / 2}
        width={selectionWidth}
        height={PLOT_HEIGHT}
        rx={Math.min(SPACING.sm, selectionWidth / 2)}
        fill={colors.primary.tint}
      />
      {GRID_SCORES.map((score) => (
        <Line
          key={score}
          x2={width}
          y1={getY(score)}
          y2={getY(score)}
          stroke={colors.border}
          strokeDasharray={score > 0 ? [3, 4] : undefined}
        />
      ))}
      {scores.map((score, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, getY(0) - getY(score));
        return (
          <Rect
            key={index}
            x={getCenterX(index) - barWidth / 2}
            y={getY(0) - height}
            width={barWidth}
            height={height}
            rx={Math.min(SPACING.xs, barWidth / 2)}
            fill={colors[getRiskBand(score)].line}
          />
        );
      })}
    </Svg>
  );
}

function ScoreAxis(): ReactElement[] {
  return GRID_SCORES.map((score) => (
    <View key={score} style={[styles.scoreLabel, { top: getY(score) - 12 }]}>
      <AxisLabel text={String(score)} />
    </View>
  ));
}

/** Labels the distinct first, middle and last of `dates`; `hasLargeText` omits the middle one. */
function DateAxis({ dates }: { dates: string[] }): ReactElement {
  const { hasLargeText } = useTheme();
  const first = dates[0];
  const middle = hasLargeText ? first : dates[Math.floor(dates.length / 2)];
  const last = dates[dates.length - 1];
  const labels = [...new Set([first, middle, last])];
  const justifyContent = labels.length > 1 ? 'space-between' : 'center';
  return (
    <View style={[styles.dates, { justifyContent }]}>
      {labels.map((label) => (
        <View
          key={label}
          style={[styles.date, { minWidth: `${100 / dates.length}%` }]}
        >
          <AxisLabel text={label} />
        </View>
      ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant='caption' color='secondary' maxScale={AXIS_TEXT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, marginLeft: AXIS_WIDTH },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  scoreLabel: { position: 'absolute', height: 24, justifyContent: 'center' },
  date: { alignItems: 'center' },
  dates: { flexDirection: 'row', marginLeft: AXIS_WIDTH },
});
