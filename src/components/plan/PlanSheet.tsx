import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

interface Props {
  collapsedHeight: number;
  expandedHeight: number;
  /** The height of whatever lies over the sheet's bottom edge. */
  coveredHeight: number;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

export function PlanSheet({
  collapsedHeight,
  expandedHeight,
  coveredHeight,
  isExpanded,
  onExpandedChange,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const snapPoints = useMemo(
    () => [collapsedHeight, expandedHeight],
    [collapsedHeight, expandedHeight],
  );
  const isFocused = useIsFocused();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  function handleSnap(index: number): void {
    if (!isFocused) return;
    if (index === 0) scrollRef.current?.scrollTo({ y: 0 });
    onExpandedChange(index === 1);
  }

  return (
    <BottomSheet
      index={isExpanded ? 1 : 0}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      // The default makes the sheet one element for screen readers, which hides its content.
      accessible={false}
      accessibilityRole='none'
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      style={styles.sheet}
      onChange={handleSnap}
    >
      <Touchable
        aria-label={t(isExpanded ? 'plan.collapse' : 'plan.expand')}
        hitSlop={SPACING.md}
        onPress={() => onExpandedChange(!isExpanded)}
        style={styles.handle}
      >
        <View style={styles.grip} />
      </Touchable>
      <BottomSheetScrollView
        ref={scrollRef}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: coveredHeight + SPACING.lg },
        ]}
      >
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  handle: { height: 24, alignItems: 'center', justifyContent: 'center' },
  grip: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
