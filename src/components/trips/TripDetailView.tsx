import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildTrackPath, type TrackPath } from '@scoring';

import { UncountedTripNote } from '@/components/quotes/UncountedTripNote';
import { RiskProfileChart } from '@/components/risk';
import { Banner, Card, IconButton, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/common/useFormatter';
import { useDriveQuestion } from '@/hooks/trips/useDriveQuestion';
import { useTripDetail } from '@/hooks/trips/useTripDetail';
import { describeError } from '@/i18n/describeError';
import type { TripDetail } from '@/services/trips/Trip';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOWS,
  SPACING,
} from '@/theme';

import { FeedbackList } from './FeedbackList';
import { PassedHotspots } from './PassedHotspots';
import { RenameTripDialog } from './RenameTripDialog';
import { TripActions } from './TripActions';
import { TripMap } from './TripMap';
import { TripMenu } from './TripMenu';
import { DriveQuestionNotice, TripNotice } from './TripNotice';
import { TripSummary } from './TripSummary';

/**
 * The gap caption is shown only when `gapLengthM` is at least `MIN_NOTED_GAP_M`, because every
 * detected trip begins with a gap of about `GEOFENCE_RADIUS_M`.
 */
const MIN_NOTED_GAP_M = 400;

const MAP_BUTTON_INSET = SPACING.lg + MIN_TOUCH_SIZE + SPACING.lg;

/**
 * The map is outside the `ScrollView`, so that the map remains visible when a feedback item is
 * selected.
 */
export function TripDetailView({ trip }: { trip: TripDetail }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { formatDistance } = useFormatter();
  const state = useTripDetail(trip);
  const question = useDriveQuestion(trip);
  const path = useMemo(() => buildTrackPath(trip.points), [trip.points]);
  const mapPadding = useMemo(
    () => ({
      top: insets.top + 40,
      right: MAP_BUTTON_INSET,
      bottom: RADIUS.sheet + SPACING.md,
      left: MAP_BUTTON_INSET,
    }),
    [insets.top],
  );

  const analysis = trip.status === 'scored' ? trip.analysis : null;
  const score =
    analysis?.routeScore.status === 'scored' ? analysis.routeScore : null;
  const coveredPasses =
    (trip.status === 'unscored' && trip.analysis?.routeScore.passes) || [];
  const gapLengthM = getGapLengthM(path);
  const buttonTop = insets.top + SPACING.sm;
  const closeDialog = (): void => state.setDialog(null);
  const actions = (
    <TripActions
      isExcluded={trip.status === 'excluded'}
      actions={state.actions}
    />
  );

  return (
    <View style={styles.screen}>
      <View style={[styles.buttons, { top: buttonTop }]}>
        <IconButton
          variant='floating'
          icon='chevron-back'
          accessibilityLabel={t('common.back')}
          onPress={navigation.goBack}
        />
        <IconButton
          variant='floating'
          icon='ellipsis-horizontal'
          accessibilityLabel={t('trips.detail.moreActions')}
          onPress={() => state.setDialog('menu')}
        />
      </View>
      <View
        style={[
          styles.map,
          path.points.length === 0 && {
            height: buttonTop + MAP_BUTTON_INSET + RADIUS.sheet - SPACING.lg,
          },
        ]}
      >
        {path.points.length > 0 && (
          <TripMap
            trip={trip}
            path={path}
            selectedFeedback={state.selectedFeedback}
            padding={mapPadding}
          />
        )}
      </View>

      <View style={styles.sheet}>
        <ScrollView
          style={styles.scroller}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          <TripSummary
            trip={trip}
            score={score}
            onRename={state.actions.startRenaming}
          />
          {trip.syncError && (
            <Banner
              icon='cloud-offline'
              message={t('trips.detail.syncRefused', {
                reason: describeError(trip.syncError),
              })}
              actionLabel={t('common.retry')}
              onPress={state.retrySync}
            />
          )}
          {question && <DriveQuestionNotice question={question} />}
          <TripNotice
            trip={trip}
            isSyncing={state.isSyncing}
            onRetry={state.retrySync}
            onUndoExclusion={state.actions.toggleExcluded}
          />
          {!question && <UncountedTripNote tripId={trip.id} />}
          {analysis && score && (
            <>
              <Card>
                <Text role='heading' variant='bodyStrong'>
                  {t('trips.detail.riskProfile')}
                </Text>
                <RiskProfileChart
                  profile={score.profile}
                  endLabel={formatDistance(trip.distanceM)}
                />
                {gapLengthM >= MIN_NOTED_GAP_M && (
                  <Text variant='caption' color='secondary'>
                    {t('trips.detail.gaps', {
                      distance: formatDistance(gapLengthM),
                    })}
                  </Text>
                )}
              </Card>
              <FeedbackList
                analysis={analysis}
                selectedItem={state.selectedFeedback}
                onToggle={state.toggleFeedback}
                onUseSaferRoute={state.planSaferRoute}
              />
              <PassedHotspots passes={score.passes} />
            </>
          )}
          {coveredPasses.length > 0 && (
            <PassedHotspots passes={coveredPasses} />
          )}
          {actions}
        </ScrollView>
      </View>

      {state.dialog === 'menu' && (
        <TripMenu
          top={buttonTop + MIN_TOUCH_SIZE + SPACING.sm}
          onClose={closeDialog}
        >
          {actions}
        </TripMenu>
      )}
      {state.dialog === 'rename' && (
        <RenameTripDialog
          trip={trip}
          onSave={state.saveLabel}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}

function getGapLengthM({ gaps }: TrackPath): number {
  return gaps.reduce((totalM, { startM, endM }) => totalM + endM - startM, 0);
}

const SHEET_CORNERS = {
  borderTopLeftRadius: RADIUS.sheet,
  borderTopRightRadius: RADIUS.sheet,
};

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  buttons: {
    position: 'absolute',
    zIndex: 1,
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  map: { height: '41%', backgroundColor: colors.map.land },
  sheet: {
    flex: 1,
    marginTop: -RADIUS.sheet,
    backgroundColor: colors.background,
    ...SHEET_CORNERS,
    ...SHADOWS.floating,
  },
  scroller: SHEET_CORNERS,
  content: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.lg + SPACING.xs,
  },
}));
