import { parseISO } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Pill, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useServices } from '@/hooks/common/useServices';
import { joinMeasures } from '@/i18n/describeTrip';
import { formatAmount, listPolicyTerms } from '@/i18n/formatQuote';
import type { Quote } from '@/services/quotes/QuoteRequest';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/theme';

interface Props {
  quote: Quote;
  isLowest?: boolean;
  isExpired?: boolean;
  children?: ReactNode;
}

export function QuoteCard({
  quote,
  isLowest = false,
  isExpired = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, hasLargeText } = useTheme();
  const { formatDate } = useFormatter();
  const { locale } = useServices().deviceInfo;
  const { insurerLabel } = quote;
  const tone = isExpired ? 'neutral' : 'primary';
  const terms = isExpired ? [] : listPolicyTerms(quote, locale);

  return (
    <Card
      testID='quote-card'
      style={[styles.card, isLowest && styles.lowestCard]}
    >
      {isLowest && (
        <Pill
          tone='low'
          icon='pricetag'
          label={t('quotes.offer.lowestPrice')}
        />
      )}
      <View
        accessible
        style={[styles.summary, !hasLargeText && styles.inlineSummary]}
      >
        {!hasLargeText && (
          <View
            aria-hidden
            style={[styles.monogram, { backgroundColor: colors[tone].tint }]}
          >
            <Text variant='heading' color={tone}>
              {[...insurerLabel][0]}
            </Text>
          </View>
        )}
        <View style={!hasLargeText && styles.inlineInsurer}>
          <Text variant='bodyStrong'>{insurerLabel}</Text>
          <Text variant='caption' color='secondary'>
            {t(`quotes.offer.${isExpired ? 'expiredOn' : 'validUntil'}`, {
              date: formatDate(parseISO(quote.expiresAt).getTime()),
            })}
          </Text>
        </View>
        <View style={!hasLargeText && styles.inlinePrice}>
          <Text
            variant='title'
            color={isExpired ? 'secondary' : 'default'}
            style={isExpired && styles.expiredPrice}
          >
            {formatAmount(quote.monthlyPremium, quote.currency, locale)}
          </Text>
          <Text variant='caption' color='secondary'>
            {t('quotes.offer.perMonth')}
          </Text>
        </View>
      </View>
      {terms.length > 0 && <Text variant='caption'>{joinMeasures(terms)}</Text>}
      {children}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 14, gap: 10, borderWidth: 2, borderColor: 'transparent' },
  lowestCard: { borderColor: colors.primary.line },
  summary: { gap: SPACING.md },
  inlineSummary: { flexDirection: 'row', alignItems: 'center' },
  monogram: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  inlineInsurer: { flex: 1 },
  inlinePrice: { alignItems: 'flex-end' },
  expiredPrice: { textDecorationLine: 'line-through' },
}));
