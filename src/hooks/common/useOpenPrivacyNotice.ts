import { showErrorToast } from './toast';
import { useServices } from './useServices';

export function useOpenPrivacyNotice(): () => void {
  const { apiUrl, links } = useServices();
  return () => void links.openUrl(`${apiUrl}/privacy`).catch(showErrorToast);
}
