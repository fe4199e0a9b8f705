import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useTheme } from '@/theme';

import { describeScore, getBandLabel, getScoreTone } from './scoreLabels';

/** `ARC_PATH` is a 270° arc of radius 44 in a 100 × 100 view box, open at the bottom. */
const ARC_PATH = 'M 18.89 81.11 A 44 44 0 1 1 81.11 81.11';
const ARC_LENGTH = 1.5 * Math.PI * 44;
const ARC_STROKE = {
  d: ARC_PATH,
  fill: 'none',
  strokeWidth: 9,
  strokeLinecap: 'round',
} as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  score: number | null;
  size?: number;
}

export function ScoreGauge({ score, size = 96 }: Props): ReactElement {
  const { colors } = useTheme();
  const tone = getScoreTone(score);
  const filledShare = useSharedValue(0);
  useEffect(() => {
    filledShare.set(
      withTiming(Math.max(score ?? 0, 0.5) / 100, { duration: 600 }),
    );
  }, [filledShare, score]);
  const arcProps = useAnimatedProps(
    () => ({ strokeDashoffset: ARC_LENGTH * (1 - filledShare.get()) }),
    [filledShare],
  );

  return (
    <View
      accessible
      role='img'
      aria-label={describeScore(score)}
      style={{ width: size, height: size + 4 }}
    >
      <Svg width={size} height={size} viewBox='0 0 100 100'>
        <Path {...ARC_STROKE} stroke={colors.border} />
        {score !== null && (
          <AnimatedPath
            {...ARC_STROKE}
            stroke={colors[tone].line}
            strokeDasharray={[ARC_LENGTH, ARC_LENGTH * 2]}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <View style={[styles.score, { height: size }]}>
        <Text
          variant='display'
          style={{ fontSize: size * 0.32, lineHeight: size * 0.4 }}
        >
          {score ?? '–'}
        </Text>
      </View>
      <Text
        variant='label'
        color={tone}
        maxScale={1.2}
        isCentered
        style={styles.band}
      >
        {getBandLabel(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  score: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  band: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
