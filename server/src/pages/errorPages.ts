import type { ErrorCode } from '../models/errorCodes.js';
import type { Page } from './renderPage.js';

const INVALID_LINK: [string, string] = [
  'This link no longer works',
  'It may have been used or expired, or part of it may be missing. Please ask for a new one.',
];

const TEXT_BY_ERROR_CODE: Partial<Record<ErrorCode, [title: string, explanation: string]>> = {
  invalid_input: INVALID_LINK,
  link_invalid: INVALID_LINK,
  invitation_expired: [
    'This invitation has expired',
    'Invitations last for 7 days. Ask whoever invited you to send a new one.',
  ],
  invitation_used: [
    'This invitation has been used',
    'Open Lapwing and sign in with the email that it was sent to.',
  ],
  invitation_replaced: ['There’s a newer invitation', 'Please open the link in the latest email.'],
  invitation_revoked: [
    'This invitation was withdrawn',
    'Ask whoever invited you if you need another.',
  ],
  email_taken: [
    'That email is already in use',
    'It belongs to another Lapwing login, so your email hasn’t changed.',
  ],
  centre_code_unknown: [
    'Code not recognised',
    'Search for your centre by name in the app, or ask at reception.',
  ],
  rate_limited: ['Too many tries', 'Please wait a while and try again.'],
};

export function createErrorPage(code: ErrorCode): Page {
  const [title, explanation] = TEXT_BY_ERROR_CODE[code] ?? [
    'Something went wrong',
    'Please try again in a moment.',
  ];
  return { title, paragraphs: [explanation] };
}
