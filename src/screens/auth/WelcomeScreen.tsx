import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeMap } from '@/components/auth/WelcomeMap';
import { Logo } from '@/components/brand/Logo';
import { Button, Icon, Text, useScrollOverflow } from '@/components/ui';
import { useSession } from '@/hooks/common/useSession';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

export function WelcomeScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasAccountDeletionNotice } = useSession();
  const { scrollViewProps, footerBorder } = useScrollOverflow();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <ScrollView
        {...scrollViewProps}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.map}>
          <View style={StyleSheet.absoluteFill}>
            <WelcomeMap />
          </View>
        </View>
        <View style={styles.sheet}>
          <View style={styles.row}>
            <Logo size={34} />
            <Text variant='title'>{t('common.appName')}</Text>
          </View>
          <Text role='heading' variant='display'>
            {t(
              hasAccountDeletionNotice
                ? 'auth.welcome.deletedTitle'
                : 'auth.welcome.title',
            )}
          </Text>
          <Text color='secondary'>
            {t(
              hasAccountDeletionNotice
                ? 'auth.welcome.deletedMessage'
                : 'auth.welcome.message',
            )}
          </Text>
          <View style={styles.row}>
            <Icon name='battery-half' color='secondary' />
            <Text variant='caption' color='secondary'>
              {t('auth.welcome.battery')}
            </Text>
          </View>
        </View>
      </ScrollView>{' '}
      <View
        style={[
          styles.actions,
          footerBorder,
          { paddingBottom: Math.max(insets.bottom, SPACING.sm) },
        ]}
      >
        <Button
          label={t('auth.welcome.signUp')}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('auth.welcome.signIn')}
          variant='plain'
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 160, marginBottom: -RADIUS.sheet },
  sheet: {
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.md,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  actions: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
  },
}));
