import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import { useCommand } from '@/hooks/common/useCommand';
import { useServices } from '@/hooks/common/useServices';
import { useOpenPlan } from '@/hooks/plan/useOpenPlan';
import type { FeedbackItem, TripDetail } from '@/services/trips/Trip';

import { useDeleteTrip } from './useDeleteTrip';

type TripDialog = 'menu' | 'rename' | null;

export interface TripActionHandlers {
  startRenaming: () => void;
  toggleExcluded: () => void;
  deleteTrip: () => void;
}

interface TripDetailState {
  dialog: TripDialog;
  setDialog: (dialog: TripDialog) => void;
  /** `selectedFeedback` is the feedback item that the map highlights. */
  selectedFeedback: FeedbackItem | null;
  toggleFeedback: (item: FeedbackItem) => void;
  actions: TripActionHandlers;
  /**
   * `planSaferRoute` opens the Plan tab with the trip's endpoints and selects the safer
   * alternative.
   */
  planSaferRoute: () => void;
  saveLabel: (label: string) => void;
  isSyncing: boolean;
  retrySync: () => void;
}

export function useTripDetail(trip: TripDetail): TripDetailState {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<TripDialog>(null);
  const [selectedItem, setSelectedItem] = useState<FeedbackItem | null>(null);
  const { sync, trips } = useServices();
  const { runCommand, isRunning: isSyncing } = useCommand();
  const confirmAndDelete = useDeleteTrip();
  const openPlan = useOpenPlan();

  useAndroidBack(dialog === 'menu' ? () => setDialog(null) : null);

  const isSelectionListed =
    trip.status === 'scored' &&
    trip.analysis?.feedback.some((item) => item === selectedItem);

  function toggleExcluded(): void {
    setDialog(null);
    // `isReviewed` prevents the question "Was this a drive?" from appearing after an exclusion is
    // undone.
    trips
      .editTrip(trip.id, {
        isExcluded: trip.status !== 'excluded',
        isReviewed: true,
      })
      .catch(showErrorToast);
  }

  function planSaferRoute(): void {
    if (!trip.endpoints) return;
    const [origin, destination] = trip.endpoints;
    openPlan({
      origin,
      destination,
      preferredPolyline: trip.analysis?.saferAlternative?.polyline,
    });
  }

  async function deleteTrip(): Promise<void> {
    setDialog(null);
    if (await confirmAndDelete(trip)) navigation.goBack();
  }

  function saveLabel(label: string): void {
    trips
      .renameTrip(trip.id, label)
      .then(() => setDialog(null), showErrorToast);
  }

  async function retrySync(): Promise<void> {
    const { errorCode } = await runCommand(() => sync.syncNow());
    if (errorCode) showErrorToast({ code: errorCode });
  }

  return {
    dialog,
    setDialog,
    selectedFeedback: isSelectionListed ? selectedItem : null,
    toggleFeedback: (item) =>
      setSelectedItem(item === selectedItem ? null : item),
    actions: {
      startRenaming: () => setDialog('rename'),
      toggleExcluded,
      deleteTrip: () => void deleteTrip(),
    },
    planSaferRoute,
    saveLabel,
    isSyncing,
    retrySync: () => void retrySync(),
  };
}
