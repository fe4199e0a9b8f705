import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListCard, ListRow, Pill, Section, Text } from '@/components/ui';
import { useJourney } from '@/hooks/insights/useJourney';
import type { AverageReduction } from '@/services/insights/averageReductions';
import { SPACING } from '@/theme';

export function SaferJourneys({
  reductions,
}: {
  reductions: AverageReduction[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('quotes.journeys.title')}>
      <ListCard>
        {reductions.map((reduction) => (
          <JourneyRow key={reduction.journey.trip.id} {...reduction} />
        ))}
      </ListCard>
      <Text variant='caption' color='secondary' style={styles.note}>
        {t('quotes.journeys.note')}
      </Text>
    </Section>
  );
}

function JourneyRow({ journey, points }: AverageReduction): ReactElement {
  const { t } = useTranslation();
  const { title, routeDescription, openJourney } = useJourney(journey);
  return (
    <ListRow
      icon='git-branch'
      tone='low'
      title={title}
      subtitle={routeDescription}
      accessibilityLabel={t('quotes.journeys.reductionLabel', {
        journey: title,
        route: routeDescription,
        points,
      })}
      trailing={
        <View>
          <Pill tone='low' label={t('quotes.journeys.reduction', { points })} />
        </View>
      }
      onPress={openJourney}
    />
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: SPACING.xs },
});
