import { useNavigation } from '@react-navigation/native';

import { showErrorToast } from './toast';
import { useServices } from './useServices';

/** The returned function navigates back, or to `Tabs` when the stack has no earlier screen. */
export function useFinishOnboarding(): () => void {
  const navigation = useNavigation();
  const { account } = useServices();
  return () => {
    account.finishOnboarding().catch(showErrorToast);
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
