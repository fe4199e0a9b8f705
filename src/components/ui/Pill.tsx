import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[tone].tint }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant='label' color={tone} maxScale={1.6}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
