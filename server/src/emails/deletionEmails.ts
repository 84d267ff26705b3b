import { DELETION_WITHDRAWAL_DAYS } from '../rules/deletion.js';
import type { Email } from './renderEmail.js';

export function createDeletionNotice(to: string, centreName: string): Email {
  return {
    to,
    subject: `Your ${centreName} account will be deleted`,
    heading: 'We’ve received your request',
    paragraphs: [
      `In ${DELETION_WITHDRAWAL_DAYS} days we’ll cancel your future lessons and delete your family’s details, progress, awards and messages.`,
      'Changed your mind? Open Account in Lapwing, choose Delete account, then Keep my account.',
    ],
    footer: 'If this wasn’t you, keep your account and change your password in the app.',
  };
}

export function createDeletionConfirmationEmail(to: string, url: string): Email {
  return {
    to,
    subject: 'Confirm that you want to delete your Lapwing data',
    heading: 'Delete your Lapwing data?',
    paragraphs: ['Nothing happens until you confirm. The link works for 24 hours.'],
    action: { label: 'Review the request', url },
    footer: 'If you didn’t ask for this, you can ignore this email.',
  };
}
