import type { Centre } from '../models/schemas/centres.js';
import type { InvitationPreview } from '../models/schemas/invitations.js';
import type { Page } from './renderPage.js';

const INSTALL_STEP = 'Install Lapwing from the App Store or Google Play if you don’t have it yet';

export function createInvitationPage(
  { centre, holderFirstName }: InvitationPreview,
  token: string,
): Page {
  return {
    title: holderFirstName ? `${holderFirstName} has invited you` : 'Your account is ready',
    paragraphs: [
      `Follow your family’s lessons, progress and awards at ${centre.name}.`,
      `${INSTALL_STEP}, then come back to this page on your phone.`,
    ],
    appLink: { path: `invitation?token=${encodeURIComponent(token)}` },
  };
}

export function createCentrePage(centre: Centre): Page {
  return {
    title: `${centre.name} is on Lapwing`,
    paragraphs: [
      'Book classes, report absences, follow progress and message the centre.',
      `${INSTALL_STEP}. In the app, tap Scan QR or search for the centre’s name.`,
    ],
    appLink: { path: '' },
  };
}

export const paymentReturnPage: Page = {
  title: 'Back to Lapwing',
  paragraphs: [
    'You can close this page. The app shows the result as soon as your bank confirms it.',
  ],
  appLink: { path: 'payment-return' },
};
