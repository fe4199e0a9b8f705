import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import type { DriveQuestion } from '@/hooks/trips/useDriveQuestion';
import { SPACING } from '@/theme';

interface Props {
  question: DriveQuestion;
  /** `tripTitle` identifies the trip in the accessibility labels of the buttons. */
  tripTitle: string;
}

/** Renders `question` in the compact layout of a trip list row. */
export function DriveQuestionPrompt({
  question,
  tripTitle,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      <Text variant='captionStrong' style={styles.title}>
        {t('trips.question.title')}
      </Text>
      <View style={styles.answers}>
        <Button
          size='pill'
          variant='tinted'
          label={t('trips.question.yes')}
          accessibilityLabel={t('trips.question.yesLabel', {
            title: tripTitle,
          })}
          onPress={() => question.answer(true)}
          style={styles.answer}
        />
        <Button
          size='pill'
          variant='tinted'
          tone='neutral'
          label={t('trips.question.no')}
          accessibilityLabel={t('trips.question.noLabel', { title: tripTitle })}
          onPress={() => question.answer(false)}
          style={styles.answer}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingBottom: SPACING.md,
  },
  title: { flexGrow: 1 },
  answers: { flexDirection: 'row', gap: SPACING.sm },
  answer: { minWidth: 66 },
});
