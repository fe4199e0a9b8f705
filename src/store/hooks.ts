import { useSelector } from 'react-redux';

import type { AppState } from './createAppStore';

export const useAppSelector = useSelector.withTypes<AppState>();
