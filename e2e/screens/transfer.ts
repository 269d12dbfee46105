import type {Page} from '@playwright/test';
import type {AppRoute} from '../../test/appRoute';
import type {Scenario, ScreenDefinition} from '../review/types';
import {createTeam, fillField, pressButton} from '../support';
import {chooseFile} from '../support/documents';
import {createTwoTeams, MENU_QUESTIONS} from '../support/transfer';

function openInNewTeam(route: AppRoute, interact?: Scenario['interact']) {
  return async () => ({account: await createTeam(), route, interact});
}

async function openCopy(): Promise<Scenario> {
  const {source} = await createTwoTeams();
  return {account: source, route: {name: 'CopyQuizzes'}};
}

async function openPreview(page: Page) {
  await chooseFile(page, 'Choose a file', 'Spring menu.csv', MENU_QUESTIONS);
  await page.getByText('5 ready').waitFor();
}

export const screens: ScreenDefinition[] = [
  {name: 'starter-packs', filled: openInNewTeam({name: 'StarterPacks'})},
  {
    name: 'starter-pack',
    filled: openInNewTeam({name: 'StarterPack', params: {packId: 'allergens'}}),
  },
  {
    name: 'import',
    loadsData: false,
    filled: openInNewTeam({name: 'ImportQuestions'}),
  },
  {
    name: 'import-refused',
    filled: openInNewTeam({name: 'ImportQuestions'}, async page => {
      await chooseFile(page, 'Choose a file', 'Notes.csv', 'No header\n');
      await page.getByRole('alert').waitFor();
    }),
  },
  {
    name: 'import-preview',
    filled: openInNewTeam({name: 'ImportQuestions'}, openPreview),
  },
  {
    name: 'import-done',
    filled: openInNewTeam({name: 'ImportQuestions'}, async page => {
      await openPreview(page);
      await pressButton(page, 'Import 5 questions');
      await page.getByText('5 questions imported').waitFor();
    }),
  },
  {name: 'copy', empty: openInNewTeam({name: 'CopyQuizzes'}), filled: openCopy},
  {
    name: 'copy-done',
    filled: async () => ({
      ...(await openCopy()),
      async interact(page) {
        await pressButton(page, 'Select all');
        await pressButton(page, 'Copy 2 quizzes');
        await page.getByText('2 quizzes copied').waitFor();
      },
    }),
  },
  {name: 'training-record', filled: openInNewTeam({name: 'TrainingRecord'})},
  {
    name: 'training-record-periods',
    filled: openInNewTeam({name: 'TrainingRecord'}, page =>
      pressButton(page, /^When/),
    ),
  },
  {
    name: 'training-record-custom',
    filled: openInNewTeam({name: 'TrainingRecord'}, async page => {
      await pressButton(page, /^When/);
      await page.getByRole('radio', {name: 'Choose dates'}).click();
      await fillField(page, 'First day', '12/01');
      await pressButton(page, 'Save or share');
    }),
  },
];
