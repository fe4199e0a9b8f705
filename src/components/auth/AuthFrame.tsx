import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Banner, Screen, Text } from '@/components/ui';
import { SPACING, useTheme } from '@/theme';

interface Props {
  title: string;
  message: string;
  errorMessage: string | null;
  actions: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

/** Renders `actions` directly below `children`, so that both remain visible above the keyboard. */
export function AuthFrame({
  title,
  message,
  errorMessage,
  actions,
  onBack,
  children,
}: Props): ReactElement {
  const { hasLargeText } = useTheme();
  // With `hasLargeText`, `message` would push `errorMessage` below the viewport.
  const hasMessage = !(hasLargeText && errorMessage);
  return (
    <Screen onBack={onBack}>
      {!hasLargeText && <Logo size={44} />}
      <View style={styles.introduction}>
        <Text role='heading' variant='display'>
          {title}
        </Text>
        {hasMessage && <Text color='secondary'>{message}</Text>}
      </View>
      {children}
      {errorMessage && <Banner tone='high' message={errorMessage} />}
      <View style={styles.actions}>{actions}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.xs, marginBottom: SPACING.sm },
  actions: { gap: SPACING.xs, marginTop: SPACING.sm },
});
