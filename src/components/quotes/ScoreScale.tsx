import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/theme';
import { MAX_LOW_SCORE, MAX_MODERATE_SCORE, MAX_SCORE } from '@scoring';

const MARKER_SIZE = 18;
const TRACK_HEIGHT = 8;
const LABEL_SCALE = 1.2;
const BAND_WIDTHS = [
  ['low', MAX_LOW_SCORE],
  ['moderate', MAX_MODERATE_SCORE - MAX_LOW_SCORE],
  ['high', MAX_SCORE - MAX_MODERATE_SCORE],
] as const;

interface Props {
  score: number;
  reducedScore: number | null;
}

export function ScoreScale({ score, reducedScore }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const getLeft = (value: number): number =>
    ((width - MARKER_SIZE) * value) / MAX_SCORE;
  const reducedLabel =
    reducedScore === null
      ? ''
      : t('quotes.figure.wouldHaveBeen', { score: reducedScore });

  return (
    <View
      accessible
      role='img'
      aria-label={`${t('quotes.figure.scale', { score })} ${reducedLabel}`}
      style={styles.scale}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.trackArea}>
        <View style={styles.track}>
          {BAND_WIDTHS.map(([band, flex]) => (
            <View
              key={band}
              style={{ flex, backgroundColor: colors[band].line }}
            />
          ))}
        </View>
        {reducedScore !== null && (
          <View
            style={[
              styles.marker,
              styles.reduced,
              { left: getLeft(reducedScore) },
            ]}
          />
        )}
        <View
          style={[styles.marker, styles.current, { left: getLeft(score) }]}
        />
      </View>
      <View style={styles.legend}>
        <Text
          variant='caption'
          color='secondary'
          maxScale={LABEL_SCALE}
          style={styles.endLabel}
        >
          {t('quotes.figure.safer')}
        </Text>
        {reducedScore !== null && (
          <LegendEntry kind='reduced' label={reducedLabel} />
        )}
        <LegendEntry kind='current' label={t('quotes.figure.you')} />
      </View>
    </View>
  );
}

/**
 * `LegendEntry` replaces marker labels, which would overlap when `score` and `reducedScore` are
 * close.
 */
function LegendEntry({
  kind,
  label,
}: {
  kind: 'reduced' | 'current';
  label: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View
        style={[styles.symbol, kind === 'current' && styles.filledSymbol]}
      />
      <Text variant='captionStrong' maxScale={LABEL_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scale: { gap: SPACING.xs },
  trackArea: { height: MARKER_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2.5,
  },
  reduced: { borderColor: colors.text, backgroundColor: colors.surface },
  current: { borderColor: colors.surface, backgroundColor: colors.text },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  endLabel: { flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  symbol: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.text,
  },
  filledSymbol: { backgroundColor: colors.text },
}));
