import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import {
  loadSession,
  subscribeToChanges,
  type AppStore,
} from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';

import { useServices } from './useServices';

const FONT_SOURCES = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  ...Ionicons.font,
};

interface Launch {
  status: 'loading' | 'ready' | 'failed';
  retry: () => void;
}

/** `status` depends on local storage only, never on a network request. */
export function useLaunch(): Launch {
  const services = useServices();
  const store = useStore() as AppStore;
  const status = useAppSelector((state) => state.session.status);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void loadSession(store, services);
    void services.account.startBackgroundWork();
    return subscribeToChanges(store, services);
  }, [services, store]);

  return {
    status: areFontsLoaded || fontError ? status : 'loading',
    retry: () => void loadSession(store, services),
  };
}
