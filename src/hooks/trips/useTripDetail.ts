import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { showErrorToast } from '@/hooks/common/toast';
import { useAndroidBack } from '@/hooks/common/useAndroidBack';
import type { FeedbackItem, TripDetail } from '@/services/trips/Trip';
import {
  useRenameTripMutation,
  useSetTripExcludedMutation,
  useSyncNowMutation,
} from '@/store/endpoints/trips';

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
  /** The feedback item that the map highlights. */
  selectedFeedback: FeedbackItem | null;
  toggleFeedback: (item: FeedbackItem) => void;
  actions: TripActionHandlers;
  saveLabel: (label: string) => void;
  isSyncing: boolean;
  retrySync: () => void;
}

export function useTripDetail(trip: TripDetail): TripDetailState {
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<TripDialog>(null);
  const [selectedItem, setSelectedItem] = useState<FeedbackItem | null>(null);
  const [renameTrip] = useRenameTripMutation();
  const [setTripExcluded] = useSetTripExcludedMutation();
  const [syncNow, { isLoading: isSyncing }] = useSyncNowMutation();
  const confirmAndDelete = useDeleteTrip();

  useAndroidBack(dialog === 'menu' ? () => setDialog(null) : null);

  const isSelectionListed =
    trip.status === 'scored' &&
    trip.analysis?.feedback.some((item) => item === selectedItem);

  function toggleExcluded(): void {
    setDialog(null);
    setTripExcluded({ id: trip.id, isExcluded: trip.status !== 'excluded' })
      .unwrap()
      .catch(showErrorToast);
  }

  async function deleteTrip(): Promise<void> {
    setDialog(null);
    if (await confirmAndDelete(trip)) navigation.goBack();
  }

  function saveLabel(label: string): void {
    renameTrip({ id: trip.id, label })
      .unwrap()
      .then(() => setDialog(null), showErrorToast);
  }

  async function retrySync(): Promise<void> {
    const { data } = await syncNow();
    if (data?.errorCode) showErrorToast({ code: data.errorCode });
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
    saveLabel,
    isSyncing,
    retrySync: () => void retrySync(),
  };
}
