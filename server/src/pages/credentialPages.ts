import type { Page } from './renderPage.js';

export function createResetPasswordPage(error?: string): Page {
  return {
    title: 'Choose a new password',
    paragraphs: ['You’ll be signed out on every device, and can sign in again with the new one.'],
    form: {
      field: {
        name: 'password',
        label: 'New password (8 characters or more)',
        type: 'password',
        autocomplete: 'new-password',
        error,
      },
      submitLabel: 'Save password',
    },
  };
}

export const passwordChangedPage: Page = {
  title: 'Password changed',
  paragraphs: ['Sign in to the app with your new password.'],
  appLink: { path: '' },
};

export const confirmEmailPage: Page = {
  title: 'Confirm your email',
  paragraphs: ['Your centre will use this address to reach you, and you’ll sign in with it.'],
  form: { submitLabel: 'Confirm my email' },
};

export function createEmailConfirmedPage(email: string): Page {
  return {
    title: 'Email confirmed',
    paragraphs: [`Thank you. ${email} is confirmed.`],
    appLink: { path: '' },
  };
}
