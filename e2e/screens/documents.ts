import type {Page} from '@playwright/test';
import type {Scenario, ScreenDefinition} from '../review/types';
import {withConfirmation} from '../review/withConfirmation';
import {createTeam, pressButton} from '../support';
import {grantPro} from '../support/billing';
import {
  chooseFile,
  CLOSING_CHECKLIST,
  generateDrafts,
  uploadDocument,
} from '../support/documents';

async function openList() {
  const account = await createTeam();
  await grantPro(account);
  return {
    account,
    route: {tab: 'Content', params: {segment: 'documents'}},
  } satisfies Scenario;
}

async function openWithDrafts(
  name: 'Document' | 'DraftReview',
): Promise<Scenario> {
  const {account} = await openList();
  const documentId = await uploadDocument(account);
  await generateDrafts(account, documentId);
  return {account, route: {name, params: {documentId}}};
}

async function openDocument(text: string): Promise<Scenario> {
  const {account} = await openList();
  const documentId = await uploadDocument(account, 'Bar manual.txt', text);
  return {account, route: {name: 'Document', params: {documentId}}};
}

async function approveDrafts(page: Page, count: number) {
  for (let position = 1; position <= count; position++) {
    await pressButton(page, 'Approve');
    await page.getByText(`${position + 1} of`).waitFor();
  }
}

export const screens: ScreenDefinition[] = [
  {
    name: 'list',
    empty: openList,
    async filled() {
      const scenario = await openList();
      const {account} = scenario;
      await uploadDocument(account, 'Health inspection scan.txt', '\n');
      await uploadDocument(
        account,
        'Manual de servicio para meseros, temporada de verano.txt',
      );
      await generateDrafts(account, await uploadDocument(account));
      return scenario;
    },
  },
  {
    name: 'uploading',
    filled: async () => ({
      ...(await openList()),
      async interact(page) {
        await page.getByText('Turn your manuals into quizzes').waitFor();
        // The request is never answered, which keeps the progress on screen.
        await page.route(
          '**/teams/*/documents',
          route => route.request().method() === 'POST' || route.continue(),
        );
        await chooseFile(
          page,
          'Upload a document',
          'Closing checklist.txt',
          CLOSING_CHECKLIST,
        );
      },
    }),
  },
  {
    name: 'document',
    empty: () => openDocument(CLOSING_CHECKLIST),
    filled: () => openWithDrafts('Document'),
  },
  {name: 'document-failed', loadsData: false, filled: () => openDocument('\n')},
  {
    name: 'replace-dialog',
    filled: withConfirmation(
      () => openDocument(CLOSING_CHECKLIST),
      'Replace file',
    ),
  },
  {
    name: 'delete-dialog',
    filled: withConfirmation(
      () => openDocument(CLOSING_CHECKLIST),
      'Delete document',
    ),
  },
  {
    name: 'draft-review',
    empty: async () => ({...(await openList()), route: {name: 'DraftReview'}}),
    filled: () => openWithDrafts('DraftReview'),
  },
  {
    name: 'draft-review-undo',
    filled: async () => ({
      ...(await openWithDrafts('DraftReview')),
      interact: page => approveDrafts(page, 2),
    }),
  },
  {
    name: 'draft-summary',
    filled: async () => ({
      ...(await openWithDrafts('DraftReview')),
      async interact(page) {
        await approveDrafts(page, 5);
        await pressButton(page, 'Finish');
      },
    }),
  },
];
