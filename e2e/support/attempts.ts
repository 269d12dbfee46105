import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import type {Member} from './accounts';

export function getHome({api, path}: Member) {
  return api.get('/teams/{teamId}/home', {path});
}

interface AttemptOptions {
  /** Defaults to the first due quiz. */
  quizId?: string;
  /** The number of leading cards to answer wrongly. */
  wrongCount?: number;
  /** The total, which is spread evenly over the cards. */
  durationMs?: number;
}

/** Takes a due quiz through the API. */
export async function submitAttempt(
  member: Member,
  {quizId, wrongCount = 0, durationMs = 40_000}: AttemptOptions = {},
) {
  const {cycle, quizzes} = await getHome(member);
  const quiz = quizzes.find(({id}) => id === (quizId ?? id));
  if (!quiz) {
    throw new Error(`No due quiz matches quizId ${quizId}`);
  }
  // The server clamps this to its own clock, wherever a test has moved it.
  const {endsAt} = cycle;
  return member.api.post('/attempts', {
    body: {
      teamId: member.team.id,
      clientId: randomUUID(),
      cycleId: cycle.id,
      quiz: {id: quiz.id, version: quiz.version},
      startedAt: endsAt,
      answers: quiz.cards.map(({questionId, revision, answer}, index) => ({
        questionId,
        revision,
        given: index < wrongCount ? !answer : answer,
        answeredAt: endsAt,
        durationMs: Math.round(durationMs / quiz.cards.length),
      })),
    },
  });
}

/** Presses the button named `label` on each of the next `cardCount` cards. */
export async function answerCards(
  page: Page,
  label: string,
  cardCount: number,
) {
  for (let index = 0; index < cardCount; index++) {
    await page.getByRole('button', {name: label, exact: true}).click();
    await page.getByTestId('quiz-feedback').waitFor();
    await expect(page.getByTestId('quiz-feedback')).toBeHidden();
  }
}

/** Drags the card by `distance` points to the right and keeps holding it. */
export async function dragCard(page: Page, distance: number) {
  const card = page.getByTestId('quiz-card');
  await card.hover();
  const box = await card.boundingBox();
  if (!box) {
    throw new Error('quiz-card has no bounding box');
  }
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2 + distance,
    box.y + box.height / 2,
    {steps: 12},
  );
}
