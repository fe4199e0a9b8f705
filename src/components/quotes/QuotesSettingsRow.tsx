import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, Toggle } from '@/components/ui';
import { useConsentWithdrawal } from '@/hooks/quotes/useConsentWithdrawal';
import { useQuoteSetting } from '@/hooks/quotes/useQuoteSetting';

/**
 * `Toggle` never grants consent: enabling it navigates to `Quotes`. `Toggle` is hidden while `isOn`
 * is null.
 */
export function QuotesSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isOn } = useQuoteSetting();
  const withdrawConsent = useConsentWithdrawal();
  const openQuotes = (): void => navigation.navigate('Quotes');

  return (
    <View style={[styles.row, isOn !== null && styles.rowWithToggle]}>
      <View style={styles.link}>
        <ListRow
          icon='shield-checkmark'
          tone='low'
          title={t('quotes.title')}
          subtitle={t(`quotes.settings.${status}`)}
          trailing={isOn === null ? undefined : false}
          onPress={openQuotes}
        />
      </View>
      {isOn !== null && (
        <Toggle
          isOn={isOn}
          accessibilityLabel={t('quotes.settings.toggle')}
          onChange={isOn ? withdrawConsent : openQuotes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithToggle: { paddingRight: 14 },
  link: { flex: 1 },
});
