import type {
  EmailCredentials,
  UnsyncedChanges,
} from '@/services/account/AccountService';
import { exportUserData } from '@/services/account/exportUserData';

import { appApi, defineMutation } from '../appApi';

export const {
  useSignUpMutation,
  useSignInMutation,
  useRequestPasswordResetMutation,
  useResetPasswordMutation,
  usePrepareSignOutMutation,
  useSignOutMutation,
  useDeleteAccountMutation,
  useExportDataMutation,
} = appApi.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<void, EmailCredentials>(
      defineMutation(({ account }, credentials) => account.signUp(credentials)),
    ),
    signIn: build.mutation<void, EmailCredentials>(
      defineMutation(({ account }, credentials) => account.signIn(credentials)),
    ),
    requestPasswordReset: build.mutation<void, string>(
      defineMutation(({ account }, email) =>
        account.requestPasswordReset(email),
      ),
    ),
    resetPassword: build.mutation<void, EmailCredentials & { code: string }>(
      defineMutation(({ account }, reset) => account.resetPassword(reset)),
    ),
    prepareSignOut: build.mutation<UnsyncedChanges, void>(
      defineMutation(({ account }) => account.prepareSignOut()),
    ),
    signOut: build.mutation<void, void>(
      defineMutation(({ account }) => account.signOut()),
    ),
    deleteAccount: build.mutation<void, string>(
      defineMutation(({ account }, password) =>
        account.deleteAccount(password),
      ),
    ),
    exportData: build.mutation<void, void>(defineMutation(exportUserData)),
  }),
});
