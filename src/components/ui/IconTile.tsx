import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tone].tint,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}
