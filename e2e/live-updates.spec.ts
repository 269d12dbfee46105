import {expect, test, type Page} from '@playwright/test';
import {addStaff, createTeam, openApp} from './support';
import {submitAttempt} from './support/attempts';
import {createActiveQuiz} from './support/content';

const EMPTY_MESSAGE = 'No attempts this cycle yet.';

/** Opens the empty leaderboard and returns a colleague who can take a quiz. */
async function openLeaderboard(page: Page) {
  const admin = await createTeam();
  await createActiveQuiz(admin);
  const ben = await addStaff(admin, 'Ben Kim');
  await openApp(page, await addStaff(admin), {tab: 'Leaderboard'});
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  return ben;
}

function getVisibleText(page: Page, text: RegExp) {
  return page.getByText(text).filter({visible: true});
}

test('staff: the leaderboard refreshes by itself', async ({page}) => {
  const ben = await openLeaderboard(page);

  await submitAttempt(ben, {durationMs: 41_000});

  await expect(getVisibleText(page, /100%.*0:41/)).toBeVisible();
});

test('staff: the leaderboard catches up after the socket reconnects', async ({
  page,
}) => {
  let isSocketBlocked = true;
  await page.routeWebSocket('**/ws', socket =>
    isSocketBlocked ? socket.close() : socket.connectToServer(),
  );
  const ben = await openLeaderboard(page);
  await submitAttempt(ben, {durationMs: 41_000});
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  isSocketBlocked = false;

  await expect(getVisibleText(page, /100%.*0:41/)).toBeVisible({
    timeout: 40_000,
  });
});
