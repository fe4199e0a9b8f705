import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/theme';

import { CATEGORY_ICONS } from './placeIcons';

const CHIP_CATEGORIES = [
  'fuel',
  'charging',
  'coffee',
  'parking',
  'food',
  'groceries',
  'pharmacy',
] as const;

/** `onChoose` receives the chip's label, which the server recognizes as a category query. */
export function CategoryChips({
  onChoose,
}: {
  onChoose: (label: string) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps='handled'
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {CHIP_CATEGORIES.map((category) => {
        const label = t(`plan.categories.${category}`);
        return (
          <Touchable
            key={category}
            onPress={() => onChoose(label)}
            style={styles.chip}
          >
            <Icon
              name={CATEGORY_ICONS[category].icon}
              size={15}
              color='primary'
            />
            <Text variant='captionStrong' maxScale={1.6}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scroller: {
    flexGrow: 0,
    marginHorizontal: -SPACING.lg,
    marginVertical: -SPACING.xs,
  },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
    ...SHADOWS.card,
  },
}));
