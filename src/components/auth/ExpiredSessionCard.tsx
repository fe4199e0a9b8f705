import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow } from '@/components/ui';
import { useExpiredRecording } from '@/hooks/auth/useExpiredRecording';
import { useSession } from '@/hooks/common/useSession';
import { useSignOut } from '@/hooks/settings/useSignOut';

/** Renders the `isRecording` state of an expired session, and the actions that need no sign-in. */
export function ExpiredSessionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useSession();
  const { isRecording, isStopping, stopRecording } = useExpiredRecording();
  const { isSigningOut, signOut } = useSignOut();
  return (
    <ListCard>
      {isRecording === true && (
        <ListRow
          icon='radio-button-on'
          tone='moderate'
          title={t('auth.expired.recording')}
          subtitle={t('auth.expired.recordingNote')}
          trailing={
            <Button
              label={t('auth.expired.stop')}
              accessibilityLabel={t('auth.expired.stopLabel')}
              variant='tinted'
              size='pill'
              isLoading={isStopping}
              onPress={stopRecording}
            />
          }
        />
      )}
      {isRecording === false && (
        <ListRow
          icon='pause'
          tone='neutral'
          title={t('auth.expired.notRecording')}
          subtitle={t('auth.expired.notRecordingNote')}
        />
      )}
      <ListRow
        icon='person-add'
        title={t('auth.expired.signUp')}
        subtitle={t('auth.expired.signUpNote')}
        onPress={() =>
          navigation.navigate('SignUp', { email: session?.email ?? '' })
        }
      />
      <ListRow
        isDestructive
        icon='trash'
        title={t('auth.expired.remove')}
        isBusy={isSigningOut}
        onPress={signOut}
      />
    </ListCard>
  );
}
