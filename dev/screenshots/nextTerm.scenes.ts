import { scene } from './support/scene';

scene('home', async ({ app, page }) => {
  await app.signIn('family');
  await page.getByRole('button', { name: 'Book next term' }).scrollIntoViewIfNeeded();
});

scene('confirm', async ({ app }) => {
  await app.signIn('family');
  await app.tap('Book next term');
});

scene('decline', async ({ app }) => {
  await app.signIn('family');
  await app.tap('Book next term');
  await app.tap('Not continuing');
});
