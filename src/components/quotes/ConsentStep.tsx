import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Checkbox,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { formatInsurerList } from '@/i18n/formatQuote';
import { SPACING } from '@/theme';

import { ConsentNotice } from './ConsentNotice';
import { EarlierRequests } from './EarlierRequests';
import type { StepProps } from './StepProps';
import { WithdrawButton } from './WithdrawButton';

export function ConsentStep({
  overview,
  consent,
  screen,
}: StepProps): ReactElement {
  const { t } = useTranslation();
  const [isAgreed, setIsAgreed] = useState(false);

  return (
    <Screen title={t('quotes.title')}>
      <ConsentNotice {...overview} />
      <Text role='heading' variant='display'>
        {t('quotes.consent.headline')}
      </Text>
      <Text color='secondary'>{t('quotes.consent.introduction')}</Text>
      <Section title={t('quotes.consent.sharedTitle')}>
        <ListCard>
          <ListRow
            icon='speedometer'
            title={t('quotes.consent.sharedScore')}
            subtitle={t('quotes.consent.sharedScoreNote')}
          />
          <ListRow
            icon='remove-circle'
            title={t('quotes.consent.sharedRemovals')}
            subtitle={t('quotes.consent.sharedRemovalsNote')}
          />
          <ListRow icon='person' title={t('quotes.consent.sharedDetails')} />
        </ListCard>
      </Section>
      <Section title={t('quotes.consent.neverSharedTitle')}>
        <ListCard>
          <ListRow
            icon='eye-off'
            tone='low'
            title={t('quotes.consent.neverShared')}
          />
        </ListCard>
      </Section>
      <Section title={t('quotes.consent.recipientsTitle')}>
        <ListCard>
          <ListRow
            icon='business'
            title={formatInsurerList(
              consent.insurers.map(({ label }) => label),
            )}
            subtitle={t('quotes.consent.recipientsNote')}
          />
        </ListCard>
      </Section>
      {/* `Checkbox` is in the scroll content, not in `footer`, so that it follows the insurer list on small screens. */}
      <View style={styles.agreement}>
        <Checkbox
          label={t('quotes.consent.agreement')}
          isChecked={isAgreed}
          onChange={setIsAgreed}
        />
        <Button
          label={t('quotes.consent.submit')}
          isDisabled={!isAgreed}
          isLoading={screen.isGranting}
          onPress={() => screen.grantConsent(consent.consentVersion)}
        />
        {screen.canWithdraw && <WithdrawButton />}
      </View>
      <EarlierRequests
        requests={overview.requests}
        isConfirmed={screen.isConfirmed}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  agreement: { gap: SPACING.xs, marginTop: 'auto' },
});
