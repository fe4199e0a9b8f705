import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Icon, Text } from '@/components/ui';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} isError={false} />,
  error: ({ text1 }) => <ToastCard message={text1} isError />,
};

function ToastCard({
  message,
  isError,
}: {
  message?: string;
  isError: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle' : 'information-circle'}
        color='onFill'
      />
      <Text variant='bodyStrong' color='onFill'>
        {message}
      </Text>
    </View>
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '92%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
    ...SHADOWS.floating,
  },
  error: { backgroundColor: colors.high.text },
}));
