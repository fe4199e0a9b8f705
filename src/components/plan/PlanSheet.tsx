import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { createStyleHook, RADIUS, SHADOWS, SPACING } from '@/theme';

const HANDLE_HEIGHT = 24;
const MAX_COLLAPSED_SHARE = 0.5;
/**
 * `HEIGHT_DEBOUNCE_MS` is needed because `BottomSheet` ignores a `snapPoints` change that reverts
 * the previous change before the sheet has moved.
 */
const HEIGHT_DEBOUNCE_MS = 80;

interface PlanSheetHeight {
  collapsedHeight: number;
  setSummaryHeight: (height: number) => void;
}

/** Fits `collapsedHeight` to the measured summary, up to `MAX_COLLAPSED_SHARE` of `screenHeight`. */
export function usePlanSheetHeight(
  screenHeight: number,
  coveredHeight: number,
): PlanSheetHeight {
  const [summaryHeight, setSummaryHeight] = useState(0);
  const contentHeight =
    HANDLE_HEIGHT + summaryHeight + (coveredHeight || SPACING.lg);
  const height = Math.min(contentHeight, screenHeight * MAX_COLLAPSED_SHARE);
  return {
    collapsedHeight: useDebouncedValue(Math.round(height), HEIGHT_DEBOUNCE_MS),
    setSummaryHeight,
  };
}

interface Props {
  collapsedHeight: number;
  expandedHeight: number;
  /** `coveredHeight` is the height of the view that overlays the sheet's bottom edge. */
  coveredHeight: number;
  isExpanded: boolean;
  summary: ReactNode;
  /** `details` is rendered below `summary`, outside the collapsed height. */
  details: ReactNode;
  onExpandedChange: (isExpanded: boolean) => void;
  onSummaryHeightChange: (height: number) => void;
}

export function PlanSheet({
  collapsedHeight,
  expandedHeight,
  coveredHeight,
  isExpanded,
  summary,
  details,
  onExpandedChange,
  onSummaryHeightChange,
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
      // When `accessible` has its default value, screen readers treat the sheet as one element and
      // skip its children.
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
        <View
          style={styles.summary}
          onLayout={({ nativeEvent }) =>
            onSummaryHeightChange(nativeEvent.layout.height)
          }
        >
          {summary}
        </View>
        <View aria-hidden={!isExpanded} style={styles.details}>
          {details}
        </View>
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
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  summary: { gap: 10 },
  details: { gap: SPACING.md, marginTop: SPACING.lg },
}));
