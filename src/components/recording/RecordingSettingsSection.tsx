import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TRACKING_MODES } from '@rules/account';

import {
  ListCard,
  ListRow,
  OptionPicker,
  Section,
  Toggle,
} from '@/components/ui';
import { usePreferences } from '@/hooks/common/usePreferences';
import { useRecordingAccess } from '@/hooks/recording/useRecordingAccess';

export function RecordingSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  const { status, blocker, openPermissions, enableDetection, allowPermission } =
    useRecordingAccess();
  const { autoDetect, trackingMode } = preferences;
  const isDetecting = autoDetect && status !== undefined && blocker === null;
  // The `background` blocker affects only automatic detection; the other blockers also prevent
  // manual drives.
  const shownBlocker = autoDetect || blocker !== 'background' ? blocker : null;
  const enabledNote = blocker ? 'detectionBlocked' : 'detectionOn';

  return (
    <Section title={t('recording.settings.title')}>
      <ListCard>
        <ListRow
          icon='car-sport'
          title={t('recording.settings.detection')}
          subtitle={t(
            `recording.settings.${autoDetect ? enabledNote : 'detectionOff'}`,
          )}
          trailing={
            <Toggle
              isOn={autoDetect}
              accessibilityLabel={t('recording.settings.detection')}
              onChange={(isOn) =>
                isOn
                  ? enableDetection()
                  : updatePreferences({ autoDetect: false })
              }
            />
          }
        />
        {shownBlocker && (
          <ListRow
            icon='location'
            tone='moderate'
            {...t(`recording.settings.blockers.${shownBlocker}`, {
              returnObjects: true,
            })}
            onPress={openPermissions}
          />
        )}
        {isDetecting && status.motion !== 'granted' && (
          <ListRow
            icon='walk'
            {...t('recording.settings.motion', { returnObjects: true })}
            onPress={() => allowPermission('motion')}
          />
        )}
        {isDetecting && status.notifications !== 'granted' && (
          <ListRow
            icon='notifications'
            {...t('recording.settings.notifications', { returnObjects: true })}
            onPress={() => allowPermission('notifications')}
          />
        )}
        <OptionPicker
          title={t('recording.settings.frequency')}
          options={TRACKING_MODES.map((mode) => ({
            value: mode,
            label: t(`recording.modes.${mode}`),
          }))}
          value={trackingMode}
          note={`${t(`recording.settings.modeNotes.${trackingMode}`)} ${t('recording.settings.nextDrive')}`}
          onChange={(mode) => updatePreferences({ trackingMode: mode })}
        />
      </ListCard>
    </Section>
  );
}
