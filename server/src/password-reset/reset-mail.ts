import { RESET_CODE_LIFETIME_MINUTES } from '@rules/account';
import type { Mail } from '../mail/mail.service';

export type CodePurpose = 'passwordReset' | 'accountDeletion';

const ACTION_TEXTS: Record<CodePurpose, string> = {
  passwordReset: 'reset your Fairmile password',
  accountDeletion: 'delete your Fairmile account',
};

export function createCodeMail(
  to: string,
  code: string,
  purpose: CodePurpose,
): Mail {
  const action = ACTION_TEXTS[purpose];
  return {
    to,
    subject: `Your code to ${action}`,
    text: [
      `Enter this code to ${action}:`,
      code,
      `It works once, for the next ${RESET_CODE_LIFETIME_MINUTES} minutes. Don't share it.`,
      "If you didn't ask for it, ignore this email. Nothing has changed.",
    ].join('\n\n'),
  };
}
