import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Toggle } from '@/components/ui';
import { useConsentWithdrawal } from '@/hooks/quotes/useConsentWithdrawal';
import { useQuoteOverview } from '@/hooks/quotes/useQuoteOverview';

/** The switch never grants consent: turning it on opens the consent screen. */
export function QuotesSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { overview } = useQuoteOverview();
  const { withdrawConsent, isWithdrawalDelayed } = useConsentWithdrawal();
  const status = overview?.consent?.status ?? 'none';
  const openQuotes = (): void => navigation.navigate('Quotes');

  return (
    <View style={styles.row}>
      <View style={styles.link}>
        <ListRow
          icon='shield-checkmark'
          tone='low'
          title={t('quotes.title')}
          subtitle={t(
            `quotes.settings.${isWithdrawalDelayed ? 'withdrawalPending' : status}`,
          )}
          trailing={false}
          onPress={openQuotes}
        />
      </View>
      <Toggle
        isOn={status !== 'none'}
        accessibilityLabel={t('quotes.settings.toggle')}
        onChange={(isOn) => (isOn ? openQuotes() : withdrawConsent())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  link: { flex: 1 },
});
