import { PASSWORD_ATTEMPT_WINDOW_MINUTES } from '@rules/account';

/** `accountErrors` is keyed by the API's error code. */
export const accountErrors = {
  signed_out: 'Please sign in again.',
  email_taken: 'That email already has an account. Sign in instead.',
  invalid_credentials:
    'That email and password don’t match. Check them and try again.',
  invalid_reset_code:
    'That code is wrong, expired or already used. Check it, or ask for a new one.',
  wrong_password: 'That isn’t your password.',
  too_many_password_attempts: `Too many wrong passwords were tried for this email. Wait ${PASSWORD_ATTEMPT_WINDOW_MINUTES} minutes, or reset your password.`,
  mail_unavailable:
    'This Fairmile server isn’t set up to send email, so no code was sent. Contact support to get back in.',
  deletion_unconfirmed:
    'Couldn’t confirm the deletion. Check your connection and try again. If it did go through, this phone erases your data when it reconnects.',
  storage_quota_exceeded:
    'Your backup is full. Delete old trips or saved plans to make room.',
} as const;

export const auth = {
  welcome: {
    title: 'Know the road\nbefore you drive it',
    message:
      'A few spots account for many crashes. See which are on your route, and the way around them.',
    battery:
      'GPS runs only while you drive. Background use can reduce battery life.',
    deletedTitle: 'Your account\nwas deleted',
    deletedMessage:
      'Recording has stopped, and your trips, plans and settings have been erased from this phone.',
    signUp: 'Create account',
    signIn: 'I already have an account',
  },
  email: 'Email',
  invalidEmail: 'Enter an email address, like name@example.com',
  password: 'Password',
  newPassword: 'New password',
  missingPassword: 'Enter your password',
  passwordHint: 'At least {{min}} characters',
  invalidPassword: 'Use {{min}} to {{max}} characters',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: {
    title: 'Welcome back',
    message: 'Sign in to see your trips and plan your next drive.',
    submit: 'Sign in',
    forgotPassword: 'Forgot your password?',
  },
  expired: {
    title: 'Please sign in again',
    message:
      'Your trips are still on this phone. They’ll be backed up once you’re signed in.',
    recording: 'Still recording drives',
    recordingNote: 'Saved on this phone only',
    notRecording: 'Not recording drives',
    notRecordingNote: 'Turn detection on after signing in',
    stop: 'Stop',
    stopLabel: 'Stop recording',
    signUp: 'Create a new account',
    signUpNote: 'If this one no longer exists',
    remove: 'Remove my trips from this phone',
  },
  transfer: {
    title: 'Move your trips to this account?',
    message_zero:
      'This phone has settings and saved plans from an earlier account with your email. Moving them backs them up again.',
    message_one:
      'This phone has {{count}} trip from an earlier account with your email. Moving it backs it up again, with your saved plans and settings.',
    message_other:
      'This phone has {{count}} trips from an earlier account with your email. Moving them backs them up again, with your saved plans and settings.',
    confirm: 'Move to this account',
    cancel: 'Not now',
    done: 'Moved to this account.',
  },
  signUp: {
    title: 'Create your account',
    message: 'It backs up your trips and brings them to a new phone.',
    submit: 'Create account',
    privacy: 'How Fairmile handles your data',
    signIn: 'I already have an account',
  },
  reset: {
    emailTitle: 'Reset your password',
    emailMessage: 'Enter your email and we’ll send you a code.',
    sendCode: 'Send code',
    codeTitle: 'Check your email',
    codeMessage:
      'If {{email}} has an account, a code is on its way. It works for {{minutes}} minutes.',
    limitTitle: 'No new code was sent',
    limitMessage:
      'Too many codes were requested for {{email}}. Enter the latest one if it’s under {{minutes}} minutes old, or try again in an hour.',
    code: 'Code',
    invalidCode: 'Enter the {{length}}-digit code from the email',
    submit: 'Save new password',
    resend: 'Send a new code',
    resent: 'Code requested. Check your email.',
    done: 'Password changed. Other phones are signed out.',
  },
} as const;
