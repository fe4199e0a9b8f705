import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES, DISTANCE_UNITS } from '@rules/account';

import { VoiceSettingsSection } from '@/components/liveDrive/VoiceSettingsSection';
import { QuotesSettingsRow } from '@/components/quotes/QuotesSettingsRow';
import { RecordingSettingsSection } from '@/components/recording/RecordingSettingsSection';
import { InactiveUsersSection } from '@/components/settings/InactiveUsersSection';
import {
  Banner,
  ListCard,
  ListRow,
  OptionPicker,
  Screen,
  Section,
} from '@/components/ui';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useServices } from '@/hooks/common/useServices';
import { useSession } from '@/hooks/common/useSession';
import { useDataExport } from '@/hooks/settings/useDataExport';
import { useSignOut } from '@/hooks/settings/useSignOut';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useServices().deviceInfo;
  const { session } = useSession();
  const { preferences, updatePreferences } = usePreferences();
  const { isExporting, isStorageFull, exportData } = useDataExport();
  const { isSigningOut, signOut } = useSignOut();

  return (
    <Screen variant='tab' title={t('settings.title')}>
      {isStorageFull && <Banner message={t('settings.data.storageFull')} />}
      <RecordingSettingsSection />
      <VoiceSettingsSection />
      <Section title={t('settings.insurance')}>
        <ListCard>
          <QuotesSettingsRow />
        </ListCard>
      </Section>
      <Section title={t('settings.data.title')}>
        <ListCard>
          <ListRow
            icon='earth'
            title={t('settings.data.coverage')}
            subtitle={t('settings.data.coverageNote')}
            onPress={() => navigation.navigate('Coverage')}
          />
          <ListRow
            icon='download'
            title={t('settings.data.export')}
            subtitle={t('settings.data.exportNote')}
            isBusy={isExporting}
            onPress={exportData}
          />
        </ListCard>
      </Section>
      <InactiveUsersSection />
      <Section title={t('settings.display.title')}>
        <ListCard>
          <OptionPicker
            title={t('settings.display.units')}
            options={DISTANCE_UNITS.map((value) => ({
              value,
              label: t(`settings.display.${value}`),
            }))}
            value={preferences.units}
            onChange={(units) => updatePreferences({ units })}
          />
          <OptionPicker
            title={t('settings.display.appearance')}
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.display.${value}`),
            }))}
            value={preferences.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
        </ListCard>
      </Section>
      <Section title={t('settings.account.title')}>
        <ListCard>
          <ListRow
            icon='information-circle'
            title={t('settings.account.about')}
            subtitle={t('settings.account.version', { version: appVersion })}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow
            icon='log-out'
            title={t('settings.signOut.action')}
            subtitle={session?.email}
            isBusy={isSigningOut}
            onPress={signOut}
          />
          <ListRow
            isDestructive
            icon='trash'
            title={t('settings.deleteAccount.action')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
