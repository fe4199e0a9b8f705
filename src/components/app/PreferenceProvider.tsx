import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { FormatterContext } from '@/hooks/common/useFormatter';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import { createFormatter } from '@/i18n/createFormatter';
import { createTheme, ThemeContext } from '@/theme';

interface Props {
  fontScale: number;
  children: ReactNode;
}

/** Provides the theme and the formatter for the `appearance` and `units` preferences. */
export function PreferenceProvider({
  fontScale,
  children,
}: Props): ReactElement {
  const { clock, deviceInfo } = useServices();
  const { appearance, units } = usePreferences().preferences;
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, fontScale),
    [isDark, fontScale],
  );
  const formatter = useMemo(
    () => createFormatter(deviceInfo.locale, units, clock),
    [clock, deviceInfo.locale, units],
  );

  return (
    <ThemeContext value={theme}>
      <FormatterContext value={formatter}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        <View
          testID='app-background'
          style={{ flex: 1, backgroundColor: theme.colors.background }}
        >
          {children}
        </View>
      </FormatterContext>
    </ThemeContext>
  );
}
