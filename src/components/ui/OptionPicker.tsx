import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value extends string> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  /** `note` is the caption of the selected `value`. */
  note?: string;
  onChange: (value: Value) => void;
}

/** Renders a segmented control with the padding of a `ListCard` row. */
export function OptionPicker<Value extends string>({
  title,
  options,
  value,
  note,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  return (
    <View style={styles.picker}>
      <Text variant='bodyStrong'>{title}</Text>
      <View
        role='radiogroup'
        aria-label={title}
        style={[styles.track, !hasLargeText && styles.inlineTrack]}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role='radio'
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                !hasLargeText && styles.inlineOption,
                isSelected && styles.selectedOption,
              ]}
            >
              <Text
                variant='captionStrong'
                color={isSelected ? 'default' : 'secondary'}
                isCentered
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {note ? (
        <Text variant='caption' color='secondary'>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  picker: { gap: SPACING.sm, padding: 14 },
  track: { borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  inlineTrack: { flexDirection: 'row' },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
  },
  inlineOption: { flex: 1 },
  selectedOption: { backgroundColor: colors.surface },
}));
