import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Dialog, IconButton, ListRow, Toggle } from '@/components/ui';
import { useAvoidances } from '@/hooks/plan/useAvoidances';

const AVOIDANCE_ICONS = {
  freeways: 'speedometer',
  tolls: 'cash',
  ferries: 'boat',
} as const;

export function AvoidancesButton(): ReactElement {
  const { t } = useTranslation();
  const { options, setAvoidance } = useAvoidances();
  const [isOpen, setIsOpen] = useState(false);
  const hasAvoidances = options.some(({ isAvoided }) => isAvoided);
  return (
    <>
      <IconButton
        variant='floating'
        icon={hasAvoidances ? 'options' : 'options-outline'}
        color={hasAvoidances ? 'primary' : 'default'}
        accessibilityLabel={t('plan.avoid.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t('plan.avoid.title')}
          message={t('plan.avoid.message')}
          onClose={() => setIsOpen(false)}
          actions={
            <Button
              label={t('plan.avoid.done')}
              onPress={() => setIsOpen(false)}
            />
          }
        >
          <View style={styles.rows}>
            {options.map(({ avoidance, isAvoided }) => (
              <ListRow
                key={avoidance}
                icon={AVOIDANCE_ICONS[avoidance]}
                title={t(`plan.avoid.options.${avoidance}`)}
                trailing={
                  <Toggle
                    isOn={isAvoided}
                    accessibilityLabel={t(`plan.avoid.options.${avoidance}`)}
                    onChange={(isOn) => setAvoidance(avoidance, isOn)}
                  />
                }
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -14 } });
