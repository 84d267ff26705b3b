import { expect } from '@playwright/test';
import { seededEmails } from '../seededLogins';
import { emulateFontScale } from './support/emulateFontScale';
import { smallPhone } from './support/phones';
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

scene('footer error with large text', async ({ app, page }) => {
  await app.failWith('PUT /v1/profile/details');
  await app.signIn();
  await app.tap('Account');
  await app.tap(seededEmails.family);
  await page.setViewportSize(smallPhone.viewport);
  await emulateFontScale(page, 2);
  await page.getByRole('textbox', { name: 'First name' }).fill('Annabel');
  // Unlike a tap, this submits without scrolling to the footer, as the keyboard's return key does.
  await page.getByRole('button', { name: 'Save' }).dispatchEvent('click');
  await expect(page.getByText('Something went wrong')).toBeInViewport({ ratio: 0.9 });
});
