import type { Page } from '@playwright/test';

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}
