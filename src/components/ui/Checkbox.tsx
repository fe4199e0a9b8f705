import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, MIN_TOUCH_SIZE, SPACING } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role='checkbox'
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name='checkmark' size={18} color='onFill' />}
      </View>
      <Text variant='bodyStrong'>{label}</Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 7,
    borderColor: colors.textSecondary,
  },
  checkedBox: {
    borderColor: colors.primary.line,
    backgroundColor: colors.primary.line,
  },
}));
