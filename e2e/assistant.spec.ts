import {expect, test, type Page} from '@playwright/test';
import {
  addStaff,
  createTeam,
  devServer,
  fillField,
  openApp,
  pressButton,
  type Member,
} from './support';
import {grantPro} from './support/billing';
import {chooseFile, uploadDocument} from './support/documents';

const UNCOVERED_QUESTION = 'Can I swap a shift by text?';
const GAPS_ROUTE = {tab: 'Assistant', params: {segment: 'gaps'}} as const;

const CHECKLIST_HTML = `
  <h1>Closing checklist</h1>
  <p style="break-after: page">Stack the patio chairs and lock the side gate.</p>
  <p>Let the oil cool, then drain the fryers before mopping.</p>`;

async function createProTeam() {
  const admin = await createTeam();
  await grantPro(admin);
  return {admin, staff: await addStaff(admin)};
}

async function askQuestion(page: Page, staff: Member, question: string) {
  await openApp(page, staff, {tab: 'Assistant'});
  await fillField(page, 'Ask about your restaurant', question);
  await pressButton(page, 'Send');
}

async function listPushKinds({user}: Member) {
  const {data} = await devServer.get<{kind: string}[]>('/pushes', {
    params: {userId: user.id},
  });
  return data.map(push => push.kind);
}

test('acceptance 11: an uncovered question becomes a gap and a push', async ({
  page,
  browser,
}) => {
  const {admin, staff} = await createProTeam();
  await uploadDocument(admin, 'Closing.txt', 'Drain the fryers at close.');

  await askQuestion(page, staff, UNCOVERED_QUESTION);

  await expect(
    page
      .getByText(
        "This isn't covered in your documents yet. Your admin has been told.",
      )
      .filter({visible: true})
      .first(),
  ).toBeVisible();
  const adminPage = await browser.newPage();
  await openApp(adminPage, admin, GAPS_ROUTE);
  await expect(
    adminPage.getByText(UNCOVERED_QUESTION, {exact: true}),
  ).toBeVisible();
  await expect.poll(() => listPushKinds(admin)).toContain('gap_reported');
  await adminPage.close();
});

test('acceptance 12: an answer names the uploaded document', async ({
  page,
  browser,
}) => {
  const {admin, staff} = await createProTeam();
  const adminPage = await browser.newPage();
  await adminPage.setContent(CHECKLIST_HTML);
  const buffer = await adminPage.pdf();
  await openApp(adminPage, admin, {
    tab: 'Content',
    params: {segment: 'documents'},
  });
  await chooseFile(
    adminPage,
    'Upload a document',
    'Closing checklist.pdf',
    buffer,
  );
  await expect(adminPage.getByText('Ready', {exact: true})).toBeVisible({
    timeout: 60_000,
  });
  await adminPage.close();

  await askQuestion(
    page,
    staff,
    'On the closing checklist, when do we drain the fryers?',
  );

  await expect(page.getByText('Closing checklist.pdf · page 2')).toBeVisible();
  await expect(
    page.getByText('“Let the oil cool, then drain the fryers before mopping.”'),
  ).toBeVisible();
});

test('manager: links a document to a gap, and the asker is told', async ({
  page,
}) => {
  const {admin, staff} = await createProTeam();
  await staff.api.post('/teams/{teamId}/assistant/messages', {
    path: staff.path,
    body: {question: UNCOVERED_QUESTION},
  });
  await uploadDocument(admin, 'Shifts.txt', 'Swap a shift only in person.');
  await openApp(page, admin, GAPS_ROUTE);

  await pressButton(page, `Resolve: ${UNCOVERED_QUESTION}`);
  await pressButton(page, /Link a document/);
  await pressButton(page, /Shifts.txt/);

  await expect(page.getByText('No unanswered questions')).toBeVisible();
  const {items} = await staff.api.get('/me/notifications');
  expect(items.map(({kind}) => kind)).toContain('gap_resolved');
});
