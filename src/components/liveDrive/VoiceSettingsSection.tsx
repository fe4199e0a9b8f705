import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section, Toggle } from '@/components/ui';
import { useVoiceSettings } from '@/hooks/liveDrive/useVoiceSettings';

export function VoiceSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { settings, setMuted, setWarnsOnEveryDrive } = useVoiceSettings();
  const { isMuted = false, warnsOnEveryDrive = false } = settings ?? {};
  return (
    <Section title={t('guidance.settings.title')}>
      <ListCard>
        <ListRow
          icon='volume-high'
          title={t('guidance.settings.voice')}
          subtitle={t(`guidance.settings.${isMuted ? 'voiceOff' : 'voiceOn'}`)}
          trailing={
            <Toggle
              isOn={!isMuted}
              accessibilityLabel={t('guidance.settings.voice')}
              onChange={(isOn) => setMuted(!isOn)}
            />
          }
        />
        <ListRow
          icon='warning'
          title={t('guidance.settings.warnings')}
          subtitle={t(
            `guidance.settings.${warnsOnEveryDrive ? 'warningsOn' : 'warningsOff'}`,
          )}
          trailing={
            <Toggle
              isOn={warnsOnEveryDrive}
              accessibilityLabel={t('guidance.settings.warnings')}
              onChange={setWarnsOnEveryDrive}
            />
          }
        />
      </ListCard>
    </Section>
  );
}
