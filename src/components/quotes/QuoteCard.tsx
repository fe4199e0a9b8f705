import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Pill, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useServices } from '@/hooks/common/useServices';
import { formatPremium } from '@/i18n/formatQuote';
import type { Quote } from '@/services/quotes/QuoteRequest';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/theme';

interface Props {
  quote: Quote;
  isLowest: boolean;
  isExpired: boolean;
  onOpenOffer: (offerUrl: string) => void;
}

export function QuoteCard({
  quote,
  isLowest,
  isExpired,
  onOpenOffer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, hasLargeText } = useTheme();
  const { formatDate } = useFormatter();
  const { locale } = useServices().deviceInfo;
  const { insurerLabel, currency } = quote;
  const offerUrl = isExpired ? null : quote.offerUrl;
  const tone = isExpired ? 'neutral' : 'primary';

  return (
    <Card
      testID='quote-card'
      style={[styles.card, isLowest && styles.lowestCard]}
    >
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
            {t(`quotes.results.${isExpired ? 'expiredOn' : 'validUntil'}`, {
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
            {formatPremium(quote, locale)}
          </Text>
          <Text variant='caption' color='secondary'>
            {t('quotes.results.perMonth', { currency })}
          </Text>
        </View>
      </View>
      {(isLowest || offerUrl !== null) && (
        <View style={styles.footer}>
          <View>
            {isLowest && (
              <Pill
                tone='low'
                icon='pricetag'
                label={t('quotes.results.lowestPrice')}
              />
            )}
          </View>
          {offerUrl !== null && (
            <Button
              size='link'
              label={t('quotes.results.viewOffer')}
              accessibilityLabel={t('quotes.results.viewOfferFrom', {
                insurer: insurerLabel,
              })}
              onPress={() => onOpenOffer(offerUrl)}
              style={styles.offerLink}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { padding: 14, borderWidth: 2, borderColor: 'transparent' },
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
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  offerLink: { marginVertical: -SPACING.md },
}));
