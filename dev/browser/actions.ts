import type { Locator, Page } from 'playwright-core';

/** Returns the topmost visible element with exactly this text or accessibility label. */
export function getElement(page: Page, name: string | RegExp): Locator {
  return page
    .getByLabel(name, { exact: true })
    .or(page.getByText(name, { exact: true }))
    .filter({ visible: true })
    .last();
}

export async function pressElement(page: Page, name: string | RegExp): Promise<void> {
  await getElement(page, name).click();
}

/** Opens the long-press menu of an element. */
export async function openMenu(page: Page, name: string | RegExp): Promise<void> {
  await getElement(page, name).click({ button: 'right' });
}

export async function chooseMenuItem(page: Page, label: string | RegExp): Promise<void> {
  await page.getByRole('menuitem', { name: label }).first().click();
}

export async function openTab(page: Page, name: 'Connections' | 'Transfers' | 'Settings'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Finds a profile through the search box, because the list renders only the rows on screen, and presses it. */
export async function openProfile(page: Page, name: string): Promise<void> {
  await page.getByPlaceholder('Name, host or user').fill(name);
  await pressElement(page, name);
}
