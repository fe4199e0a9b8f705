import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createStyleHook, MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '@/theme';

import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface Props {
  isOn: boolean;
  accessibilityLabel: string;
  onChange: (isOn: boolean) => void;
}

export function Toggle({
  isOn,
  accessibilityLabel,
  onChange,
}: Props): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
      ],
    }),
    [isOn],
  );
  return (
    <Touchable
      role='switch'
      aria-checked={isOn}
      aria-label={accessibilityLabel}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <Animated.View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </Animated.View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.primary.line },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
    backgroundColor: '#FFFFFF',
    ...SHADOWS.card,
  },
}));
