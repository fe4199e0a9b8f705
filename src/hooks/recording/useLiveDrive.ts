import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LatLon } from '@scoring';

import { showErrorToast, showToast } from '@/hooks/common/toast';
import { useServices } from '@/hooks/common/useServices';
import type { LiveDrive } from '@/services/recording/recorderStatus';
import {
  useEndDriveMutation,
  useGetDriveTrailQuery,
  useGetRecorderStatusQuery,
} from '@/store/endpoints/recording';
import { useAppDispatch } from '@/store/hooks';
import { routeSearchCleared } from '@/store/slices/routeSearchSlice';

import { usePlanGuidance, type PlanGuidance } from './usePlanGuidance';

const NO_TRAIL: LatLon[] = [];
const POP_TO_TRIPS = StackActions.popTo('Tabs', { screen: 'Trips' });

interface LiveDriveState {
  drive: LiveDrive | null;
  trail: LatLon[];
  guidance: PlanGuidance | null;
  isEnding: boolean;
  endDrive: () => void;
  minimize: () => void;
}

export function useLiveDrive(): LiveDriveState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics, keepAwake, recorder } = useServices();
  const { data: status } = useGetRecorderStatusQuery();
  const { data: trail = NO_TRAIL } = useGetDriveTrailQuery();
  const [end] = useEndDriveMutation();
  // `endingDrive` keeps the final metrics rendered while the trip is scored.
  const [endingDrive, setEndingDrive] = useState<LiveDrive | null>(null);
  const drive = endingDrive ?? status?.drive ?? null;
  const guidance = usePlanGuidance(drive?.position ?? null);

  useEffect(() => keepAwake.keepScreenOn(), [keepAwake]);

  const hasDrive = drive !== null;
  useEffect(() => {
    if (hasDrive) return;
    let isCurrent = true;
    // The cached `status` can be older than a drive that has just started.
    void recorder.getStatus().then((current) => {
      if (isCurrent && !current.drive) navigation.dispatch(POP_TO_TRIPS);
    });
    return () => {
      isCurrent = false;
    };
  }, [hasDrive, navigation, recorder]);

  /** Pops to Trips first, so that back navigation does not reach the finished drive's Directions. */
  function openTrip(tripId: string): void {
    navigation.dispatch(POP_TO_TRIPS);
    navigation.navigate('Trip', { tripId });
  }

  async function endDrive(): Promise<void> {
    setEndingDrive(drive);
    try {
      const tripId = await end().unwrap();
      haptics.playSuccess();
      // The route search is kept before arrival, so that the drive can be resumed.
      if (guidance?.status === 'arrived') dispatch(routeSearchCleared());
      if (tripId) return openTrip(tripId);
      showToast(t('recording.live.tooShort'));
      navigation.goBack();
    } catch (error) {
      setEndingDrive(null);
      showErrorToast(error);
    }
  }

  return {
    drive,
    trail,
    guidance,
    isEnding: endingDrive !== null,
    endDrive: () => void endDrive(),
    minimize: () => navigation.goBack(),
  };
}
