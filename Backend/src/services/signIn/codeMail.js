import { CODE_LIFETIME_MS } from '@glowworm/domain/signIn';
import { MINUTE_MS } from '@glowworm/domain/time';

const MAIL_COPY = {
  signIn: { subject: 'Your Glowworm code', lead: 'Here is your code to sign in to Glowworm:' },
  deletion: {
    subject: 'Your code to delete your Glowworm account',
    lead: 'This code deletes your Glowworm account and everything in it, for good:',
  },
};

export function composeCodeMail(purpose, code) {
  const { subject, lead } = MAIL_COPY[purpose];
  const paragraphs = [
    lead,
    code,
    `It works once, for ${CODE_LIFETIME_MS / MINUTE_MS} minutes. Do not share it.`,
    'If you did not ask for it, you can ignore this mail. We have not stored your address.',
  ];
  return { subject, text: paragraphs.join('\n\n') };
}
