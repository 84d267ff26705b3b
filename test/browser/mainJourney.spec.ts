import { expect, type Page } from '@playwright/test';
import { test } from './support/fixtures';
import { SEEDED_PASSWORD, seededEmails } from '../../dev/seededLogins';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function chooseAndContinue(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Continue');
}

test('a parent connects, signs in, books and pays, reports an absence and books a make-up', async ({
  page,
}) => {
  await test.step('connect', async () => {
    await page.goto('/');
    await pressButton(page, 'Skip');
    await page.getByLabel('Centre name').fill('river');
    await pressButton(page, /Riverside Leisure Centre/);
  });

  await test.step('sign in', async () => {
    await page.getByLabel('Email', { exact: true }).fill(seededEmails.family);
    await page.getByLabel('Password', { exact: true }).fill(SEEDED_PASSWORD);
    await pressButton(page, 'Sign in');
    await expect(page.getByRole('heading', { name: 'Hello, Anna' })).toBeVisible();
  });

  await test.step('choose a class', async () => {
    await pressButton(page, 'Book a class');
    await chooseAndContinue(page, /Mia Clarke/);
    await chooseAndContinue(page, /Learn to Swim/);
    await expect(page.getByText('Mia is at Stage 3')).toBeVisible();
    await pressButton(page, 'Continue');
    await chooseAndContinue(page, /Mondays, 16:00/);
  });

  await test.step('pay on the hosted page', async () => {
    await page.getByRole('radio', { name: /Another card/ }).click();
    const [hostedPage] = await Promise.all([
      page.context().waitForEvent('page'),
      pressButton(page, 'Pay £135.00'),
    ]);
    await pressButton(hostedPage, 'Pay £135.00');
    await expect(page.getByText('Mia is booked in!')).toBeVisible();
    await pressButton(page, 'View schedule');
  });

  await test.step('report an absence', async () => {
    await page.getByRole('button', { name: /16:00/ }).first().click();
    await pressButton(page, 'Report absence');
    await expect(page.getByText('Mia will get a make-up credit')).toBeVisible();
    await pressButton(page, 'Confirm absence');
    await expect(page.getByText('Mia has a make-up credit', { exact: true })).toBeVisible();
  });

  await test.step('book a make-up', async () => {
    await pressButton(page, 'Book make-up');
    await page.getByRole('radio', { name: /10:30/ }).first().click();
    await pressButton(page, 'Confirm make-up');
    await pressButton(page, 'View schedule');
    await expect(page.getByRole('button', { name: /10:30.*Make-up/ })).toBeVisible();
  });
});
