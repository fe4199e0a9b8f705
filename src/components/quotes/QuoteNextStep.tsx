import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { Quote } from '@/services/quotes/QuoteRequest';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

interface Props {
  quote: Quote;
  requestId: string;
  isPrimary: boolean;
  onOpenUrl: (url: string) => void;
}

export function QuoteNextStep({
  quote: { insurerLabel: insurer, offerUrl, phoneNumber, reference },
  requestId,
  isPrimary,
  onOpenUrl,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const variant = isPrimary ? 'filled' : 'tinted';

  if (offerUrl !== null) {
    return (
      <Button
        size='pill'
        variant={variant}
        icon='open-outline'
        label={t('quotes.offer.view')}
        accessibilityLabel={t('quotes.offer.viewFrom', { insurer })}
        onPress={() => onOpenUrl(offerUrl)}
      />
    );
  }
  return (
    <>
      <View accessible style={styles.reference}>
        <Text variant='caption' color='secondary'>
          {t(`quotes.offer.${phoneNumber ? 'callHint' : 'contactHint'}`, {
            insurer,
          })}
        </Text>
        <Text variant='captionStrong' selectable>
          {reference ?? requestId}
        </Text>
      </View>
      {phoneNumber !== null && (
        <Button
          size='pill'
          variant={variant}
          icon='call'
          label={t('quotes.offer.call', { insurer })}
          onPress={() => onOpenUrl(`tel:${phoneNumber}`)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  reference: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
