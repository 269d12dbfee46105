import {expect, test} from '@playwright/test';
import {
  addStaff,
  createTeam,
  navigate,
  openApp,
  pressButton,
  setServerTime,
  type Member,
} from './support';
import {getHome, submitAttempt} from './support/attempts';
import {grantPro} from './support/billing';
import {createActiveQuiz} from './support/content';

async function getOpenCycle({api, path}: Member) {
  return (await api.get('/teams/{teamId}/leaderboard', {path})).cycle;
}

test('acceptance 5: the shorter time ranks first at equal accuracy', async ({
  page,
}) => {
  const admin = await createTeam();
  await createActiveQuiz(admin, {questionCount: 10});
  const ben = await addStaff(admin, 'Ben');
  const carla = await addStaff(admin, 'Carla');
  await submitAttempt(ben, {wrongCount: 1, durationMs: 95_000});
  await submitAttempt(carla, {wrongCount: 1, durationMs: 80_000});

  await openApp(page, ben);
  await page.getByRole('tab', {name: 'Leaderboard'}).click();

  await expect(
    page.getByLabel('Rank 1, Carla, 90% correct in 1:20'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Rank 2, You, 90% correct in 1:35'),
  ).toBeVisible();
});

test(
  'acceptance 6: at its end a cycle closes with a winner and the next one opens',
  {tag: '@clock'},
  async ({page}) => {
    const admin = await createTeam();
    await createActiveQuiz(admin);
    const ben = await addStaff(admin, 'Ben');
    await submitAttempt(ben, {wrongCount: 2});
    await submitAttempt(await addStaff(admin, 'Carla'));
    const firstCycle = await getOpenCycle(admin);

    await setServerTime(firstCycle.endsAt);
    await openApp(page, ben, {tab: 'Leaderboard'});

    await expect(page.getByText('No attempts this cycle yet.')).toBeVisible();
    expect(await getOpenCycle(admin)).toMatchObject({
      index: 2,
      startsAt: firstCycle.endsAt,
    });
    await page.getByRole('tab', {name: 'Past winners'}).click();
    await page.getByRole('button', {name: /Carla.*100%/}).click();
    await expect(page.getByText('Final standings')).toBeVisible();
    await expect(page.getByLabel(/^Rank 2, You, 60%/)).toBeVisible();
  },
);

test('manager: a daily schedule applies at once to an unstarted cycle', async ({
  page,
}) => {
  const admin = await createTeam();
  await openApp(page, admin, {name: 'CycleSettings'});

  await page.getByRole('radio', {name: 'Daily'}).click();
  await pressButton(page, 'Save');
  await expect(page.getByText('Cycle rules saved')).toBeVisible();
  await navigate(page, {tab: 'Team', params: {segment: 'leaderboard'}});

  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
});

test(
  'manager: Auto-Pilot opens the previewed cycle, with a rest',
  {tag: '@clock'},
  async ({page}) => {
    const admin = await createTeam();
    await grantPro(admin);
    const ana = await addStaff(admin, 'Ana');
    await addStaff(admin, 'Ben');
    await createActiveQuiz(admin, {title: 'Closing'});
    const allergens = await createActiveQuiz(admin, {title: 'Allergens'});
    await submitAttempt(ana, {quizId: allergens.id, wrongCount: 3});
    await openApp(page, admin, {name: 'AutoPilot'});

    await page.getByRole('switch', {name: 'Rotate quizzes for me'}).click();
    await page.getByRole('switch', {name: 'Give people a rest'}).click();
    await pressButton(page, 'Decrease Quizzes per cycle');
    await pressButton(page, 'Decrease Quizzes per cycle');
    await expect(page.getByText('No mistakes yet')).toBeHidden();
    await expect(page.getByText('3 team mistakes')).toBeVisible();
    await expect(page.getByText('1 person rests')).toBeVisible();
    await pressButton(page, 'Save');
    await expect(page.getByText('Auto-Pilot saved')).toBeVisible();

    await setServerTime((await getOpenCycle(admin)).endsAt);
    const {quizzes} = await getHome(ana);
    expect(quizzes.map(({title}) => title)).toEqual(['Allergens']);
    await submitAttempt(ana);
    await navigate(page, {tab: 'Team', params: {segment: 'leaderboard'}});
    await expect(
      page.getByRole('group').filter({hasText: 'Ben'}),
    ).toContainText('Resting');
  },
);
