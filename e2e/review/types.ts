import type {Locator, Page} from '@playwright/test';
import type {Account, Member} from '../support/accounts';
import type {AppRoute} from '../../test/appRoute';

/** What to show, once its data exists on the server. */
export interface Scenario {
  /** Omit it for a signed-out screen. */
  account?: Account | Member;
  route?: AppRoute;
  /** Runs in English after the route opens, for example to open a sheet. */
  interact?(page: Page): Promise<unknown>;
  /**
   * Locates, in English, the control that opens a confirmation. A confirmation
   * keeps the text it opened with, so the control is clicked once per language.
   */
  getConfirmTrigger?(page: Page): Locator;
  /** Turns reduced motion off, for a state that only exists with motion. */
  hasMotion?: boolean;
}

export interface ScreenDefinition {
  /** Kebab-case, and unique within its area. */
  name: string;
  filled(): Promise<Scenario>;
  empty?(): Promise<Scenario>;
  /**
   * Whether to derive the loading, error and offline states. The default is
   * true for a signed-in scenario without `interact` or `getConfirmTrigger`.
   */
  loadsData?: boolean;
}
