import { DEFAULT_PREFERENCES, type Preferences } from '@rules/preferences';
import { useGetPreferencesQuery } from '@/store/endpoints/preferences';

import { showErrorToast } from './toast';
import { useServices } from './useServices';

interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesState {
  const { data: preferences = DEFAULT_PREFERENCES } = useGetPreferencesQuery();
  const services = useServices();
  return {
    preferences,
    updatePreferences: (changes) =>
      void services.preferences
        .updatePreferences(changes)
        .catch(showErrorToast),
  };
}
