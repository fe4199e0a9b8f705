import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Renders a `Pressable` with the `button` role and reduced opacity while pressed. */
export function Touchable({ style, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role='button'
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    />
  );
}
