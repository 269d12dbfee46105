import type {Page} from '@playwright/test';

/** Sets the preview's notification permission for every later load of `page`. */
export async function setNotificationPermission(
  page: Page,
  permission: 'granted' | 'denied',
) {
  await page.addInitScript(
    value => localStorage.setItem('preview:notificationPermission', value),
    permission,
  );
}
