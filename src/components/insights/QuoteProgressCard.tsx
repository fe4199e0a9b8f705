import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, ProgressBar } from '@/components/ui';
import type { QuoteEligibility } from '@/services/quotes/QuoteRequest';
import { MIN_SCORED_TRIP_COUNT } from '@rules/quotes';

export function QuoteProgressCard({
  avgScore,
  tripCount,
}: QuoteEligibility): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const remainingCount = MIN_SCORED_TRIP_COUNT - tripCount;
  const isReady = remainingCount <= 0;
  const title = isReady
    ? t('quotes.progress.ready')
    : t('quotes.progress.counted', {
        tripCount,
        requiredCount: MIN_SCORED_TRIP_COUNT,
      });

  return (
    <ListCard>
      <View>
        <ListRow
          icon='shield-checkmark'
          tone={isReady ? 'low' : 'primary'}
          title={title}
          subtitle={
            isReady
              ? t('quotes.progress.readyNote', {
                  score: avgScore ?? 0,
                  drives: t('quotes.drives', { count: tripCount }),
                })
              : t('quotes.progress.remainingNote', { count: remainingCount })
          }
          onPress={() => navigation.navigate('Quotes')}
        />
        {!isReady && (
          <View style={styles.progress}>
            <ProgressBar
              progress={tripCount / MIN_SCORED_TRIP_COUNT}
              segmentCount={MIN_SCORED_TRIP_COUNT}
              accessibilityLabel={title}
            />
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: 14, paddingBottom: 14 },
});
