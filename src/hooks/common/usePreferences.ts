import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '@/services/preferences/Preferences';
import {
  useGetPreferencesQuery,
  useUpdatePreferencesMutation,
} from '@/store/endpoints/preferences';

import { showErrorToast } from './toast';

interface PreferencesState {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function usePreferences(): PreferencesState {
  const { data: preferences = DEFAULT_PREFERENCES } = useGetPreferencesQuery();
  const [update] = useUpdatePreferencesMutation();
  return {
    preferences,
    updatePreferences: (changes) =>
      void update(changes).unwrap().catch(showErrorToast),
  };
}
