import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListCard, ListRow, Section } from '@/components/ui';
import { useInactiveUsers } from '@/hooks/settings/useInactiveUsers';

/** Renders null when no `InactiveUser` exists. */
export function InactiveUsersSection(): ReactElement | null {
  const { t } = useTranslation();
  const { users, offerTransfer } = useInactiveUsers();
  if (users.length === 0) return null;
  return (
    <Section title={t('settings.inactiveUsers.title')}>
      <ListCard>
        {users.map(
          ({ userId, maskedEmail, isTransferable, tripCount, remove }) => (
            <ListRow
              key={userId}
              icon='person'
              tone='moderate'
              title={
                isTransferable
                  ? t('settings.inactiveUsers.ownAccount')
                  : maskedEmail
              }
              subtitle={t('settings.inactiveUsers.tripCount', {
                count: tripCount,
              })}
              trailing={
                <IconButton
                  icon='trash-outline'
                  color='high'
                  accessibilityLabel={t('settings.inactiveUsers.removeLabel', {
                    name: maskedEmail,
                  })}
                  onPress={remove}
                />
              }
            />
          ),
        )}
        {users.some((user) => user.isTransferable) && (
          <ListRow
            icon='cloud-upload'
            title={t('auth.transfer.confirm')}
            onPress={offerTransfer}
          />
        )}
      </ListCard>
    </Section>
  );
}
