import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { GuidanceView } from '@/services/guidance/guidanceView';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import { useGetRecorderStatusQuery } from '@/store/endpoints/recording';
import { useAppDispatch } from '@/store/hooks';
import { routeSearchCleared } from '@/store/slices/routeSearchSlice';

const POP_TO_TRIPS = StackActions.popTo('Tabs', { screen: 'Trips' });

interface DriveSnapshot {
  drive: LiveDrive | null;
  /** `view` is null until the first usable fix. */
  view: GuidanceView | null;
}

interface LiveDriveState extends DriveSnapshot {
  isEnding: boolean;
  endDrive: () => void;
  skipStop: () => void;
  minimize: () => void;
}

function useDriveSnapshot(): DriveSnapshot {
  const { guidance } = useServices();
  const drive = useGetRecorderStatusQuery().data?.drive ?? null;
  const subscribe = useCallback(
    (listener: () => void) => guidance.views.subscribe(listener),
    [guidance],
  );
  const view = useSyncExternalStore(subscribe, () => guidance.getView());
  return { drive, view: view?.driveId === drive?.id ? view : null };
}

export function useLiveDrive(): LiveDriveState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { guidance, haptics, keepAwake, recorder } = useServices();
  const currentSnapshot = useDriveSnapshot();
  // `finalSnapshot` stays rendered while the trip is scored.
  const [finalSnapshot, setFinalSnapshot] = useState<DriveSnapshot | null>(
    null,
  );
  const snapshot = finalSnapshot ?? currentSnapshot;

  useEffect(() => keepAwake.keepScreenOn(), [keepAwake]);

  const hasDrive = snapshot.drive !== null;
  useEffect(() => {
    if (hasDrive) return;
    let isCurrent = true;
    // `getStatus` is called because the cached status can predate a drive that has just started.
    void recorder.getStatus().then((current) => {
      if (isCurrent && !current.drive) navigation.dispatch(POP_TO_TRIPS);
    });
    return () => {
      isCurrent = false;
    };
  }, [hasDrive, navigation, recorder]);

  /**
   * Pops to Trips before opening `tripId`, so that back navigation does not reach the finished
   * drive's Directions.
   */
  function openTrip(tripId: string): void {
    navigation.dispatch(POP_TO_TRIPS);
    navigation.navigate('Trip', { tripId });
  }

  async function endDrive(): Promise<void> {
    setFinalSnapshot(snapshot);
    try {
      const tripId = await recorder.endDrive();
      haptics.playSuccess();
      // `routeSearchCleared` is dispatched only when `status` is `arrived`, so that an unfinished
      // drive can be resumed.
      if (snapshot.view?.navigation?.status === 'arrived')
        dispatch(routeSearchCleared());
      if (tripId) return openTrip(tripId);
      showToast(t('guidance.tooShort'));
      navigation.goBack();
    } catch (error) {
      setFinalSnapshot(null);
      showErrorToast(error);
    }
  }

  return {
    ...snapshot,
    isEnding: finalSnapshot !== null,
    endDrive: () => void endDrive(),
    skipStop: () => void guidance.skipStop().catch(showErrorToast),
    minimize: () => navigation.goBack(),
  };
}
