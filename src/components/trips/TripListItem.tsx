import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Divider, Icon, SectionTitle, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useDriveQuestion } from '@/hooks/trips/useDriveQuestion';
import type { Trip } from '@/services/trips/Trip';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { DriveQuestionPrompt } from './DriveQuestionPrompt';
import { TripRow } from './TripRow';

interface Props {
  trip: Trip;
  title: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onOpen: (trip: Trip) => void;
  onDelete: (trip: Trip) => Promise<boolean>;
}

/** `TripListItem` is one row, not a whole day's card, so that `FlatList` can virtualize by row. */
export const TripListItem = memo(function TripListItem({
  trip,
  title,
  isFirstOfDay,
  isLastOfDay,
  onOpen,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const question = useDriveQuestion(trip);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  async function deleteTrip(): Promise<void> {
    if (!(await onDelete(trip))) swipeable.current?.close();
  }

  return (
    <View>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionTitle title={formatDay(trip.startedAt)} />
        </View>
      )}
      <View
        style={[
          styles.slice,
          isFirstOfDay && styles.first,
          isLastOfDay && styles.last,
        ]}
      >
        {!isFirstOfDay && <Divider />}
        <Swipeable
          ref={swipeable}
          overshootRight={false}
          renderRightActions={() => <DeleteIndicator />}
          onSwipeableOpenStartDrag={() => setIsSwiped(true)}
          onSwipeableClose={() => setIsSwiped(false)}
          onSwipeableWillOpen={() => void deleteTrip()}
          childrenContainerStyle={styles.surface}
        >
          <TripRow
            trip={trip}
            title={title}
            onPress={() => !isSwiped && onOpen(trip)}
            onDelete={() => !isSwiped && deleteTrip()}
          />
        </Swipeable>
        {question && (
          <DriveQuestionPrompt question={question} tripTitle={title} />
        )}
      </View>
    </View>
  );
});

function DeleteIndicator(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.indicator}>
      <Icon name='trash' color='onFill' />
      <Text variant='label' color='onFill' maxScale={1.3}>
        {t('common.delete')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  day: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  slice: { overflow: 'hidden', backgroundColor: colors.surface },
  surface: { backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  indicator: {
    width: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.high.text,
  },
}));
