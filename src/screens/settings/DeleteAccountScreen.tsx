import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/auth/fields';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useDeleteAccount } from '@/hooks/settings/useDeleteAccount';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, errorMessage, isSubmitting, submit } = useDeleteAccount();
  return (
    <Screen
      isForm
      footer={
        <>
          {errorMessage && <Banner tone='high' message={errorMessage} />}
          <Button
            label={t('settings.deleteAccount.submit')}
            tone='high'
            isLoading={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Text role='heading' variant='display'>
        {t('settings.deleteAccount.title')}
      </Text>
      <Text color='secondary'>{t('settings.deleteAccount.message')}</Text>
      <Section title={t('settings.deleteAccount.consequences')}>
        <ListCard>
          <ListRow
            icon='trash'
            tone='high'
            title={t('settings.deleteAccount.trips')}
            subtitle={t('settings.deleteAccount.tripsNote')}
          />
          <ListRow
            icon='shield-checkmark'
            title={t('settings.deleteAccount.insurers')}
          />
          <ListRow
            icon='phone-portrait'
            title={t('settings.deleteAccount.phones')}
            subtitle={t('settings.deleteAccount.phonesNote')}
          />
        </ListCard>
      </Section>
      <PasswordField
        control={control}
        name='password'
        label={t('settings.deleteAccount.password')}
        onSubmit={submit}
      />
    </Screen>
  );
}
