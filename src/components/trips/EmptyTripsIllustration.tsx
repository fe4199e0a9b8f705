import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { useTheme } from '@/theme';

const ROAD_PATH =
  'M34 136H58C84 136 82 112 86 98C90 78 104 76 124 76C150 76 156 64 156 44';
const CAR_SIZE = 52;

export function EmptyTripsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={190} height={180}>
        <Circle cx={96} cy={90} r={88} fill={colors.primary.tint} />
        <Path
          d={ROAD_PATH}
          fill='none'
          stroke={colors.surface}
          strokeWidth={26}
          strokeLinecap='round'
        />
        <Path
          d={ROAD_PATH}
          fill='none'
          stroke={colors.primary.line}
          strokeWidth={2.5}
          strokeDasharray={[7, 9]}
          strokeLinecap='round'
        />
        <Path
          d='M156 46C153 39 143 30 143 20a13 13 0 0 1 26 0c0 10-10 19-13 26Z'
          fill={colors.low.line}
        />
        <Circle cx={156} cy={20} r={4.5} fill={colors.surface} />
      </Svg>
      <View style={[styles.car, { backgroundColor: colors.primary.line }]}>
        <Icon name='car-sport' size={28} color='onFill' />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  car: {
    position: 'absolute',
    left: 4,
    top: 110,
    width: CAR_SIZE,
    height: CAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CAR_SIZE / 2,
  },
});
