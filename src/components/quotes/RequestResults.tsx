import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListCard, SectionTitle, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import type { QuoteRequestState } from '@/hooks/quotes/useQuoteRequest';
import type { QuoteRequest } from '@/services/quotes/QuoteRequest';
import { SPACING, useTheme } from '@/theme';

import { OutcomeCard } from './OutcomeCard';
import { QuoteCard } from './QuoteCard';
import { QuoteNextStep } from './QuoteNextStep';
import { RequestSummaryCard } from './RequestSummaryCard';
import { SubmissionRow } from './SubmissionRow';

interface Props {
  request: QuoteRequest;
  state: QuoteRequestState;
}

/** When `hasLargeText` is true, the outcome precedes `RequestSummaryCard`, so that it is visible without scrolling. */
export function RequestResults({ request, state }: Props): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { formatDay } = useFormatter();
  const { outcome, validQuotes, unquotedInsurers, retryRequest } = state;
  const day = formatDay(Date.parse(request.createdAt));
  const summaryCard = <RequestSummaryCard request={request} />;

  return (
    <>
      {!hasLargeText && summaryCard}
      <SectionTitle
        title={
          outcome === 'quoted'
            ? t('quotes.results.quoted', { count: validQuotes.length, day })
            : t('quotes.results.requested', { day })
        }
      />
      {outcome !== 'quoted' && (
        <OutcomeCard outcome={outcome} onRetry={retryRequest} />
      )}
      {unquotedInsurers.length > 0 && (
        <ListCard>
          {unquotedInsurers.map((insurer, index) => (
            <SubmissionRow
              key={index}
              {...insurer}
              onRetry={outcome === 'quoted' ? retryRequest : null}
            />
          ))}
        </ListCard>
      )}
      {validQuotes.map((quote, index) => (
        <QuoteCard
          key={quote.insurerId}
          quote={quote}
          isLowest={index === 0 && validQuotes.length > 1}
        >
          <QuoteNextStep
            quote={quote}
            requestId={request.id}
            isPrimary={index === 0}
            onOpenUrl={state.openUrl}
          />
        </QuoteCard>
      ))}
      {state.expiredQuotes.map((quote) => (
        <QuoteCard key={quote.insurerId} quote={quote} isExpired />
      ))}
      {outcome === 'quoted' && (
        <Text variant='caption' color='secondary' style={styles.disclaimer}>
          {t('quotes.results.disclaimer')}
        </Text>
      )}
      {hasLargeText && summaryCard}
    </>
  );
}

const styles = StyleSheet.create({
  disclaimer: { marginHorizontal: SPACING.xs },
});
