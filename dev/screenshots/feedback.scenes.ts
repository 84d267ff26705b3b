import { seededEmails } from '../../test/browser/support/seededLogins';
import { scene } from './support/scene';

scene('crash fallback', async ({ app, page }) => {
  // Formatting an invalid date throws during render.
  const availableCredits = { count: 1, firstExpiresOn: 'invalid-date' };
  await app.editResponse('GET /v1/home', (home) => ({ ...home, availableCredits }));
  await app.signIn();
  await page.getByText('Your bookings are safe').waitFor();
});

scene('discard sheet', async ({ app, page }) => {
  await app.signIn();
  await app.tap('Account');
  await app.tap(seededEmails.family);
  await page.getByRole('textbox', { name: 'First name' }).fill('Annabel');
  await app.tap('Back');
  await page.getByRole('button', { name: 'Keep editing' }).waitFor();
});
