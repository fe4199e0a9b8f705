import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, Text } from '@/components/ui';
import type { LocationProblem } from '@/services/planning/locatePhone';
import { SPACING } from '@/theme';

interface Props {
  problem: LocationProblem;
  onResolve: () => void;
  onChoosePlace: () => void;
}

/** Explains the "while using" permission before the system's prompt, and what to do without it. */
export function LocationPrompt({
  problem,
  onResolve,
  onChoosePlace,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.explanation}>
        <IconTile
          icon='navigate'
          size={44}
          tone={problem === 'undetermined' ? 'primary' : 'moderate'}
        />
        <View style={styles.texts}>
          <Text role='heading' variant='heading'>
            {t(`plan.location.${problem}.title`)}
          </Text>
          <Text variant='caption' color='secondary'>
            {t(`plan.location.${problem}.message`)}
          </Text>
        </View>
      </View>
      <Button
        label={t(`plan.location.${problem}.action`)}
        onPress={onResolve}
      />
      <Button
        variant='plain'
        label={t('plan.location.choosePlace')}
        onPress={onChoosePlace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  texts: { flex: 1 },
});
