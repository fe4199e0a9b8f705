import type { AppState } from '@/store/createAppStore';
import { useAppSelector } from '@/store/hooks';

export function useSession(): AppState['session'] {
  return useAppSelector((state) => state.session);
}
