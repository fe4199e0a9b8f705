import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from './toast';
import { useServices } from './useServices';

/** Leaves the permission steps: to Plan on the first run, otherwise back. */
export function useFinishOnboarding(): () => void {
  const navigation = useNavigation();
  const { account } = useServices();
  return () => {
    account.finishOnboarding().catch(showErrorToast);
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
