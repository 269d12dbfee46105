import {expect, test, type Page} from '@playwright/test';
import {
  createTeam,
  devServer,
  fillField,
  openApp,
  pressButton,
} from './support';
import {grantPro, setBillingOutcome} from './support/billing';

function getUpgradeSheet(page: Page) {
  return page.getByRole('dialog', {name: 'Truebite Pro'});
}

test('acceptance 10: opening Documents on a free team shows the upgrade sheet', async ({
  page,
}) => {
  await openApp(page, await createTeam(), {tab: 'Content'});

  await page.getByRole('tab', {name: 'Documents'}).click();

  await expect(getUpgradeSheet(page)).toContainText('Upgrade Harbor Grill');
});

test('manager: upgrades from the sheet after a declined purchase', async ({
  page,
}) => {
  const admin = await createTeam();
  await setBillingOutcome(admin, 'refuse');
  await openApp(page, admin, {tab: 'Content', params: {segment: 'documents'}});
  await pressButton(page, 'Upgrade Harbor Grill');
  await expect(getUpgradeSheet(page)).toContainText('purchase was declined');

  await setBillingOutcome(admin, 'lapse');
  await pressButton(page, 'Upgrade Harbor Grill');

  await expect(getUpgradeSheet(page)).toBeHidden();
  await expect(page.getByText('Documents come with Pro')).toBeHidden();
  const entitlement = await admin.api.get('/teams/{teamId}/entitlement', {
    path: admin.path,
  });
  expect(entitlement.pro).toBe(true);
});

test('manager: keeps Pro while billing is unreachable, and sees a lapse at once', async ({
  page,
}) => {
  const admin = await createTeam();
  await grantPro(admin);
  await setBillingOutcome(admin, 'unreachable');
  await openApp(page, admin, {name: 'Subscription'});
  await expect(page.getByText(/^Active until/)).toBeVisible();

  await setBillingOutcome(admin, 'lapse');

  await expect(page.getByText(/^Pro ended on/)).toBeVisible();
});

test('manager: activates Pro with a code after mistyping it', async ({
  page,
}) => {
  const admin = await createTeam();
  const {data} = await devServer.post<{receipt: string}>(
    `/billing/${admin.team.id}/receipt`,
  );
  await setBillingOutcome(admin, 'code');
  await openApp(page, admin, {tab: 'Content', params: {segment: 'documents'}});
  await pressButton(page, 'Upgrade Harbor Grill');
  await fillField(page, 'Activation code', data.receipt.slice(0, -4));
  await pressButton(page, 'Activate Pro');
  await expect(getUpgradeSheet(page)).toContainText("That code isn't valid");

  await fillField(page, 'Activation code', data.receipt);
  await pressButton(page, 'Activate Pro');

  await expect(page.getByText('Harbor Grill is on Pro')).toBeVisible();
  await expect(getUpgradeSheet(page)).toBeHidden();
});
