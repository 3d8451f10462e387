import { expect, type Page } from '@playwright/test';

import { BILLING_MODE_KEY } from '../../dev/storageKeys';
import type { BillingMode } from '../../dev/withFakeBilling';

/** Buys the paid plan for the signed-in account through the Plan screen, and ends on Sites. */
export async function buyPlan(page: Page) {
  await page.goto('/plan');
  await page.getByRole('button', { name: 'Upgrade', exact: true }).click();
  await expect(page.getByText('Your paid plan is active on all your devices.')).toBeVisible();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Sites', exact: true })).toBeVisible();
}

export async function setBillingMode(page: Page, mode: BillingMode) {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [BILLING_MODE_KEY, mode]);
}
