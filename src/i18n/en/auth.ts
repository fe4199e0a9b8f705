export const auth = {
  welcome: {
    title: 'Know the road\nbefore you drive it',
    message:
      'A few spots account for many crashes. See which are on your route, and the way around them.',
    battery:
      'GPS runs only while you drive. Background use can reduce battery life.',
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
    expired: 'Please sign in again. Your trips are still on this phone.',
    submit: 'Sign in',
    erase: 'Remove my trips from this phone',
    forgotPassword: 'Forgot your password?',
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
    code: 'Code',
    invalidCode: 'Enter the {{length}}-digit code from the email',
    submit: 'Save new password',
    resend: 'Send a new code',
    resent: 'Code requested. Check your email.',
    done: 'Password changed. Other phones are signed out.',
  },
} as const;
