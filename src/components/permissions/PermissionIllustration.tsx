import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui';
import { useHasLimitedHeight } from '@/hooks/common/useHasLimitedHeight';
import type { StepKind } from '@/hooks/recording/permissionSteps';
import {
  createStyleHook,
  RADIUS,
  SHADOWS,
  useTheme,
  type ToneColors,
} from '@/theme';

const MAX_SIZE = 220;
const COMPACT_SIZE = 104;

const ICONS: Record<StepKind, IconName> = {
  foreground: 'navigate',
  background: 'car-sport',
  motion: 'pulse',
};

const STREETS_PATH = 'M-10 62 210 30M-10 150l220-32M48-10l32 220M138-10l32 220';
const ROUTE_PATH = 'M72 160 68 139l89-13-13-86';
const WAVE_PATH =
  'M0 100h14l6-12 8 26 8-34 8 34 7-14h90c8 0 8-10 16-10s8 20 16 20 8-10 16-10h11';

export function PermissionIllustration({
  kind,
  isDenied,
}: {
  kind: StepKind;
  isDenied: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = useHasLimitedHeight() ? COMPACT_SIZE : MAX_SIZE;
  const tone = colors[isDenied ? 'moderate' : 'primary'];
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={size} height={size} viewBox='0 0 200 200'>
        <Defs>
          <ClipPath id='disc'>
            <Circle cx={100} cy={100} r={100} />
          </ClipPath>
        </Defs>
        <G clipPath='url(#disc)' strokeLinecap='round' strokeLinejoin='round'>
          <Rect width={200} height={200} fill={tone.tint} />
          <Scene kind={isDenied ? 'foreground' : kind} tone={tone} />
        </G>
      </Svg>
      <View
        style={[
          styles.badge,
          { padding: size * 0.065, backgroundColor: tone.text },
        ]}
      >
        <Icon
          name={isDenied ? 'lock-closed' : ICONS[kind]}
          size={Math.round(size * 0.14)}
          color='onFill'
        />
      </View>
    </View>
  );
}

function Scene({
  kind,
  tone,
}: {
  kind: StepKind;
  tone: ToneColors;
}): ReactElement {
  const { colors } = useTheme();
  if (kind === 'motion') {
    return (
      <>
        <Circle cx={100} cy={100} r={72} fill={colors.surface} opacity={0.5} />
        <Circle cx={100} cy={100} r={46} fill={colors.surface} />
        <Path d={WAVE_PATH} fill='none' stroke={tone.line} strokeWidth={4} />
      </>
    );
  }
  return (
    <>
      <Path
        d={STREETS_PATH}
        fill='none'
        stroke={colors.surface}
        strokeWidth={13}
      />
      {kind === 'foreground' ? (
        <>
          <Circle cx={100} cy={100} r={62} fill={tone.line} opacity={0.1} />
          <Circle cx={100} cy={100} r={44} fill={tone.line} opacity={0.16} />
        </>
      ) : (
        <>
          <Path d={ROUTE_PATH} fill='none' stroke={tone.line} strokeWidth={6} />
          <Circle
            cx={72}
            cy={163}
            r={8}
            fill={tone.line}
            stroke={colors.surface}
            strokeWidth={3}
          />
          <Circle
            cx={144}
            cy={40}
            r={13}
            fill={colors.low.line}
            stroke={colors.surface}
            strokeWidth={3}
          />
          <Path
            d='m139 40 3.5 4 6.5-8'
            fill='none'
            stroke={colors.surface}
            strokeWidth={2.5}
          />
        </>
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface,
    ...SHADOWS.floating,
  },
}));
