import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { LIGHT_COLORS, useTheme } from '@/theme';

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
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={accessibilityLabel}
      value={isOn}
      thumbColor={LIGHT_COLORS.surface}
      trackColor={{ false: colors.switchOff, true: colors.primary.line }}
      onValueChange={onChange}
    />
  );
}
