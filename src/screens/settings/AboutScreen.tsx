import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_LOW_SCORE, MAX_MODERATE_SCORE, SEVERITY_WEIGHTS } from '@scoring';

import { Logo } from '@/components/brand/Logo';
import { ListCard, ListRow, Screen, Section, Text } from '@/components/ui';
import { useOpenPrivacyNotice } from '@/hooks/common/useOpenPrivacyNotice';
import { useServices } from '@/hooks/common/useServices';
import { useCrashDataCredits } from '@/hooks/settings/useCrashDataCredits';
import { SPACING } from '@/theme';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices().deviceInfo;
  const credits = useCrashDataCredits();
  const openPrivacyNotice = useOpenPrivacyNotice();
  return (
    <Screen title={t('settings.about.title')}>
      <View style={styles.brand}>
        <Logo size={64} />
        <Text variant='title' style={styles.name}>
          {t('common.appName')}
        </Text>
        <Text color='secondary' isCentered>
          {t('settings.about.tagline')}
        </Text>
        <Text variant='caption' color='secondary'>
          {t('settings.account.version', { version: appVersion })}
        </Text>
      </View>
      <Section title={t('settings.about.score')}>
        <ListCard>
          <ListRow
            icon='warning'
            tone='high'
            title={t('settings.about.hotspots')}
            subtitle={t('settings.about.hotspotsNote', { ...SEVERITY_WEIGHTS })}
          />
          <ListRow
            icon='git-branch'
            title={t('settings.about.exposure')}
            subtitle={t('settings.about.exposureNote')}
          />
          <ListRow
            icon='speedometer'
            tone='low'
            title={t('settings.about.scale')}
            subtitle={t('settings.about.scaleNote', {
              low: MAX_LOW_SCORE,
              moderate: MAX_MODERATE_SCORE,
            })}
          />
          <ListRow
            icon='time'
            tone='moderate'
            title={t('settings.about.limits')}
            subtitle={t('settings.about.limitsNote')}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.about.credits')}>
        <ListCard>
          <ListRow
            title={t('settings.about.map')}
            subtitle={t('settings.about.mapCredit')}
          />
          {credits.map(({ regionName, credit }) => (
            <ListRow
              key={regionName}
              title={t('settings.about.crashes', { region: regionName })}
              subtitle={credit}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('settings.about.privacy')}>
        <ListCard>
          <ListRow
            icon='lock-closed'
            title={t('settings.about.privacyNotice')}
            subtitle={t('settings.about.privacyNote')}
            onPress={openPrivacyNotice}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: SPACING.sm },
  name: { marginTop: SPACING.sm },
});
