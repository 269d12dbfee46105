import type {Page} from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Skips fields with the same label on screens further down the stack. */
export function fillField(page: Page, label: string, text: string) {
  return page
    .getByLabel(label, {exact: true})
    .filter({visible: true})
    .fill(text);
}
