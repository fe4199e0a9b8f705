import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Session } from '@/services/session/SessionService';

interface SessionState {
  status: 'loading' | 'ready' | 'failed';
  session: Session | null;
  /**
   * `hasFinishedOnboarding` is true after the user has completed the Permissions screen on this
   * device.
   */
  hasFinishedOnboarding: boolean;
  hasAccountDeletionNotice: boolean;
}

const initialState: SessionState = {
  status: 'loading',
  session: null,
  hasFinishedOnboarding: false,
  hasAccountDeletionNotice: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded: (
      _state,
      { payload }: PayloadAction<Omit<SessionState, 'status'>>,
    ) => ({
      ...payload,
      status: 'ready' as const,
    }),
    sessionLoadFailed: (state) => ({ ...state, status: 'failed' as const }),
  },
});

export const { sessionLoaded, sessionLoadFailed } = sessionSlice.actions;
