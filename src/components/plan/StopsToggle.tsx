import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/theme';

interface Props {
  stopCount: number;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/**
 * Toggles `isExpanded` for the stop rows of `WaypointCard`, which cover the map in a window of
 * limited height.
 */
export function StopsToggle({
  stopCount,
  isExpanded,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.toggle}
    >
      <Text variant='captionStrong' color='primary' maxScale={1.4}>
        {t('plan.stops.count', { count: stopCount })}
      </Text>
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={16}
        color='primary'
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACING.sm,
  },
});
