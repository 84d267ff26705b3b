import type { Email } from './renderEmail.js';

// These can be sent to an address that nobody has confirmed, so they quote no name that a
// stranger could have typed.

export function createConfirmationEmail(to: string, url: string): Email {
  return {
    to,
    subject: 'Confirm your email for Lapwing',
    heading: 'Is this your email?',
    paragraphs: [
      'Please confirm it, so that your centre can reach you. The link works for 7 days.',
    ],
    action: { label: 'Confirm my email', url },
    footer: 'If you didn’t enter this address in Lapwing, you can ignore this email.',
  };
}

export function createPasswordResetEmail(to: string, url: string): Email {
  return {
    to,
    subject: 'Reset your Lapwing password',
    heading: 'Choose a new password',
    paragraphs: ['The link works once, for the next hour. Your other devices will be signed out.'],
    action: { label: 'Choose a new password', url },
    footer: 'If you didn’t ask for this, you can ignore it. Your password hasn’t changed.',
  };
}

export function createEmailChangeNotice(to: string, newEmail: string): Email {
  return {
    to,
    subject: 'Your Lapwing email is changing',
    heading: 'Did you ask to change your email?',
    paragraphs: [`You’ll sign in with ${newEmail} once that address has been confirmed.`],
    footer: 'If this wasn’t you, reset your password in the app now. That cancels the change.',
  };
}

export function createPasswordChangeNotice(to: string): Email {
  return {
    to,
    subject: 'Your Lapwing password has changed',
    heading: 'Your password has changed',
    paragraphs: ['Your other devices have been signed out.'],
    footer: 'If this wasn’t you, choose “Forgot password?” in the app now, and tell your centre.',
  };
}
