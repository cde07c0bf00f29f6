import type { Page } from '@playwright/test';

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Home' | 'People' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}
