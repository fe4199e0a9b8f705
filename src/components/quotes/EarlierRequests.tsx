import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useServices } from '@/hooks/common/useServices';
import { useRequestOutcome } from '@/hooks/quotes/useRequestOutcome';
import { formatAmount, formatVehicle } from '@/i18n/formatQuote';
import type { QuoteRequest } from '@/services/quotes/QuoteRequest';

export function EarlierRequests({
  requests,
  isConfirmed,
}: {
  requests: QuoteRequest[];
  isConfirmed: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (requests.length === 0) return null;
  return (
    <Section title={t('quotes.results.earlierTitle')}>
      <ListCard>
        {requests.map((request) => (
          <EarlierRequestRow
            key={request.id}
            request={request}
            isConfirmed={isConfirmed}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function EarlierRequestRow({
  request,
  isConfirmed,
}: {
  request: QuoteRequest;
  isConfirmed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const { deviceInfo } = useServices();
  const { outcome, validQuotes } = useRequestOutcome(request, {
    isSending: false,
    isConfirmed,
  });

  return (
    <ListRow
      icon='car'
      tone={outcome === 'quoted' ? 'primary' : 'neutral'}
      title={formatVehicle(request)}
      subtitle={t('quotes.results.summary', {
        outcome:
          outcome === 'quoted'
            ? t('quotes.results.fromPrice', {
                price: formatAmount(
                  validQuotes[0].monthlyPremium,
                  validQuotes[0].currency,
                  deviceInfo.locale,
                ),
              })
            : t(`quotes.results.outcome.${outcome}`),
        day: formatDay(Date.parse(request.createdAt)),
      })}
      onPress={() =>
        navigation.navigate('QuoteRequest', { requestId: request.id })
      }
    />
  );
}
