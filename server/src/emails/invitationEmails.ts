import type { Email } from './renderEmail.js';

const FOOTER =
  'The link works once, for 7 days. If you weren’t expecting it, you can ignore this email.';

export function createRelativeInvitationEmail(
  to: string,
  url: string,
  holderFirstName: string,
  centreName: string,
): Email {
  return {
    to,
    subject: `You’re invited to follow lessons at ${centreName}`,
    heading: `${holderFirstName} has invited you to Lapwing`,
    paragraphs: [
      `See the family’s lesson times, progress and awards at ${centreName}, on your own phone.`,
    ],
    action: { label: 'Accept the invitation', url },
    footer: FOOTER,
  };
}

export function createHolderInvitationEmail(to: string, url: string, centreName: string): Email {
  return {
    to,
    subject: `Your ${centreName} account is ready`,
    heading: `${centreName} is now on Lapwing`,
    paragraphs: [
      'Your family’s details and classes are waiting for you. Use the app to book, report an absence, follow progress and message the centre.',
    ],
    action: { label: 'Open my account', url },
    footer: FOOTER,
  };
}
