import { DELETION_WITHDRAWAL_DAYS } from '../rules/deletion.js';
import type { Page } from './renderPage.js';

const CONSEQUENCES = [
  `An account that you hold is deleted after ${DELETION_WITHDRAWAL_DAYS} days, with its students, future lessons, progress, messages, photos and saved card. The centre keeps invoices and payments, without your name.`,
  'If you follow a family as a relative, that access ends straight away.',
];

export function createDeletionRequestPage(field: { value?: string; error?: string } = {}): Page {
  return {
    title: 'Delete your account',
    paragraphs: CONSEQUENCES,
    form: {
      field: {
        name: 'email',
        label: 'The email you sign in with',
        type: 'email',
        autocomplete: 'email',
        ...field,
      },
      submitLabel: 'Email me a link',
    },
  };
}

export const deletionLinkSentPage: Page = {
  title: 'Check your email',
  paragraphs: [
    'If that address has a Lapwing login, a link is on its way. Nothing is deleted until you open it and confirm.',
  ],
};

export const confirmDeletionPage: Page = {
  title: 'Delete your Lapwing data?',
  paragraphs: ['This applies at every centre that you use Lapwing with.', ...CONSEQUENCES],
  form: { submitLabel: 'Yes, delete it', isDestructive: true },
};

export const deletionRequestedPage: Page = {
  title: 'Request received',
  paragraphs: [
    `Your account will be deleted in ${DELETION_WITHDRAWAL_DAYS} days. Until then you can keep it from Account in the app.`,
  ],
};

export const loginDeletedPage: Page = {
  title: 'Your login has been deleted',
  paragraphs: ['Your name, email and phone number are no longer in Lapwing.'],
};
