import type {Page} from '@playwright/test';
import {toNavigateAction, type AppRoute} from '../../test/appRoute';
import {buildSessionEntries} from '../../test/sessionEntries';
import {createSession, type Account, type Member} from './accounts';

declare global {
  /** Set by the preview entry point. */
  interface Window {
    navigationRef?: {isReady(): boolean; dispatch(action: object): void};
    i18n: {changeLanguage(language: string): Promise<unknown>};
  }
}

async function waitForNavigator(page: Page) {
  await page.waitForFunction(() => window.navigationRef?.isReady());
}

/** Opens a screen directly, without tapping through the screens before it. */
export async function navigate(page: Page, route: AppRoute) {
  await waitForNavigator(page);
  await page.evaluate(
    action => window.navigationRef?.dispatch(action),
    toNavigateAction(route),
  );
}

/** Writes a new session into the storage of `page`, as signing in would. */
export async function storeSession(page: Page, account: Account | Member) {
  const entries = buildSessionEntries(
    await createSession(account.user.email, account.password),
    'team' in account ? account.team.id : undefined,
  );
  await page.route('/blank', route =>
    route.fulfill({contentType: 'text/html'}),
  );
  await page.goto('/blank');
  await page.unroute('/blank');
  await page.evaluate(({secure, keyValue}) => {
    secure.forEach(([key, value]) =>
      localStorage.setItem(`secure:${key}`, value),
    );
    keyValue.forEach(([key, value]) =>
      localStorage.setItem(`storage:${key}`, value),
    );
  }, entries);
}

/** Starts the app with whatever the storage of `page` holds. */
export async function loadApp(page: Page, route?: AppRoute) {
  await page.goto('/');
  await (route ? navigate(page, route) : waitForNavigator(page));
}

/** Opens the app signed in: on the team of a `Member`, otherwise on Team choice. */
export async function openApp(
  page: Page,
  account: Account | Member,
  route?: AppRoute,
) {
  await storeSession(page, account);
  await loadApp(page, route);
}
