import {expect, test, type Page} from '@playwright/test';
import {addStaff, createTeam, openApp, pressButton} from './support';
import {grantPro} from './support/billing';
import {chooseFile, CLOSING_CHECKLIST} from './support/documents';

async function openDocuments(page: Page) {
  const admin = await createTeam();
  await grantPro(admin);
  await openApp(page, admin, {tab: 'Content', params: {segment: 'documents'}});
  return admin;
}

test('manager: turns a manual into drafts and the approved ones into active quizzes', async ({
  page,
}) => {
  const admin = await openDocuments(page);
  const staff = await addStaff(admin);

  await chooseFile(
    page,
    'Upload a document',
    'Closing checklist.txt',
    CLOSING_CHECKLIST,
  );
  await pressButton(page, /Closing checklist\.txt.*Ready/);
  await pressButton(page, 'Generate questions');
  await pressButton(page, 'Review drafts');

  await pressButton(page, 'Approve');
  await pressButton(page, 'Undo approval');
  await expect(page.getByText('1 of 12')).toBeVisible();
  await pressButton(page, 'Discard');
  for (let position = 2; position <= 12; position++) {
    await expect(page.getByText(`${position} of 12`)).toBeVisible();
    await pressButton(page, 'Approve');
  }
  await pressButton(page, 'Make 2 quizzes');
  await expect(page.getByText('2 quizzes are active')).toBeVisible();

  await openApp(page, staff);
  await expect(page.getByText('Closing checklist 1')).toBeVisible();
  await expect(page.getByText('Closing checklist 2')).toBeVisible();
});

test('manager: replaces an unreadable document, then deletes it', async ({
  page,
}) => {
  await openDocuments(page);

  await chooseFile(page, 'Upload a document', 'Blank.txt', '\n');
  await pressButton(page, /Blank\.txt.*No readable text/);
  await chooseFile(page, 'Choose a file', 'Menú.txt', CLOSING_CHECKLIST);
  await expect(
    page.getByRole('button', {name: 'Generate questions'}),
  ).toBeVisible();

  await pressButton(page, 'Delete document');
  await expect(
    page.getByRole('heading', {name: 'Delete Menú.txt?'}),
  ).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(page.getByText('Turn your manuals into quizzes')).toBeVisible();
});
