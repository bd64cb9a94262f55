import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Finds a button by its whole accessible name. */
export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export async function selectTab(
  page: Page,
  name: 'Feed' | 'Explore' | 'Create' | 'Notifications' | 'Profile',
) {
  await page.getByRole('tab', { name }).click();
}

/** Fails when axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(descriptions).toEqual([]);
}
