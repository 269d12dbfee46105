import {expect, type Page, type Request, type Route} from '@playwright/test';
import {loadApp, storeSession} from '../support/app';
import {API_URL} from '../support/settings';
import type {Scenario} from './types';

/** Long enough for a render and for the requests that it starts. */
const IDLE_DURATION_MS = 350;

/** Shows one scenario and controls the API reads that its screen makes. */
export class ScenarioPage {
  private readonly pendingRequests = new Set<Request>();
  private readonly heldRoutes: Route[] = [];
  private readMode: 'hold' | 'fail' = 'hold';
  private lastActivityAt = 0;

  constructor(
    private readonly page: Page,
    private readonly scenario: Scenario,
  ) {
    page.on('request', request => this.track(request, true));
    page.on('requestfinished', request => this.track(request, false));
    page.on('requestfailed', request => this.track(request, false));
  }

  private get hasTeam() {
    return 'team' in (this.scenario.account ?? {});
  }

  async signIn() {
    await this.page.emulateMedia({
      reducedMotion: this.scenario.hasMotion ? 'no-preference' : 'reduce',
    });
    if (this.scenario.account) {
      await storeSession(this.page, this.scenario.account);
    }
  }

  /** Opens the scenario, and its confirmation in `confirmLanguage`. */
  async open(confirmLanguage = 'en') {
    this.pendingRequests.clear();
    await loadApp(this.page, this.scenario.route);
    await this.scenario.interact?.(this.page);
    const trigger = await this.scenario
      .getConfirmTrigger?.(this.page)
      .elementHandle();
    if (trigger) {
      await this.changeLanguage(confirmLanguage);
      await trigger.click();
    }
  }

  changeLanguage(language: string) {
    return this.page.evaluate(async value => {
      await window.i18n.changeLanguage(value);
    }, language);
  }

  /** Leaves reads unanswered, except the team list that opens a team's tabs. */
  async holdReads() {
    await this.page.route(`${API_URL}/**`, route => {
      const request = route.request();
      const isTeamList = request.url() === `${API_URL}/teams`;
      if (request.method() !== 'GET' || (isTeamList && this.hasTeam)) {
        return route.continue();
      }
      if (this.readMode === 'fail') {
        return failRoute(route);
      }
      this.heldRoutes.push(route);
      this.track(request, false);
    });
  }

  async failReads() {
    this.readMode = 'fail';
    await Promise.all(this.heldRoutes.splice(0).map(failRoute));
  }

  passReads() {
    return this.page.unroute(`${API_URL}/**`);
  }

  async waitUntilIdle() {
    this.lastActivityAt = Date.now();
    await expect
      .poll(
        () =>
          this.pendingRequests.size === 0 &&
          Date.now() - this.lastActivityAt >= IDLE_DURATION_MS,
        {intervals: [50]},
      )
      .toBe(true);
  }

  private track(request: Request, isPending: boolean) {
    this.lastActivityAt = Date.now();
    if (isPending && request.method() === 'GET') {
      this.pendingRequests.add(request);
    } else {
      this.pendingRequests.delete(request);
    }
  }
}

function failRoute(route: Route) {
  return route.fulfill({
    status: 500,
    headers: {'Access-Control-Allow-Origin': '*'},
    json: {code: 'internal_error', message: 'simulated failure'},
  });
}
