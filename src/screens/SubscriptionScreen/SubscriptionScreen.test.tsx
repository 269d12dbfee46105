import {screen} from '@testing-library/react-native';
import {fillField, pressButton} from '../../../test/interactions';
import {createFieldError} from '../../../test/memory-server';
import {renderApp, type TestApp} from '../../../test/renderApp';
import {BillingError, type BillingContext} from '../../shared/services';

const REDEEM_ROUTE = 'POST /teams/{teamId}/receipts';
const route = {name: 'Subscription'} as const;

/** Makes `purchase` ask for an activation code, as it does in production. */
function requireActivationCode({services}: TestApp) {
  Object.assign(services, {
    createBilling: ({requestActivationCode}: BillingContext) => ({
      ...services.billing,
      async purchase() {
        const receipt = await requestActivationCode();
        return receipt === null ? null : {receipt};
      },
    }),
  });
}

it('sends the receipt of a purchase to the server', async () => {
  const {server} = await renderApp({route});

  await pressButton('Upgrade Harbor Grill');

  await screen.findByText('Truebite Pro');
  expect(server.getRequests(REDEEM_ROUTE)[0].body).toEqual({
    receipt: 'test-receipt',
  });
});

it.each([
  ['refused', /purchase was declined/],
  ['unreachable', /Billing isn't responding/],
] as const)('explains a purchase that is %s', async (reason, expected) => {
  const {services} = await renderApp({route});
  services.billing.purchase.mockRejectedValue(new BillingError(reason));

  await pressButton('Upgrade Harbor Grill');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('restores an earlier purchase', async () => {
  const {services} = await renderApp({route});
  services.billing.restore.mockResolvedValue({receipt: 'earlier'});

  await pressButton('Restore purchase');

  expect(await screen.findByText('Truebite Pro')).toBeOnTheScreen();
});

it('says so when there is nothing to restore', async () => {
  await renderApp({route});

  await pressButton('Restore purchase');

  expect(await screen.findByText(/No earlier purchase/)).toBeOnTheScreen();
});

it("applies Billing's current receipt when the team opens", async () => {
  await renderApp({
    route,
    arrange: ({services}) =>
      services.billing.getEntitlement.mockResolvedValue({receipt: 'renewal'}),
  });

  expect(await screen.findByText('Truebite Pro')).toBeOnTheScreen();
});

it('keeps Pro while Billing is unreachable', async () => {
  await renderApp({
    plan: 'pro',
    route,
    arrange({services, team}) {
      team.proExpiresAt = '2099-06-15T12:00:00Z';
      services.billing.getEntitlement.mockRejectedValue(
        new BillingError('unreachable'),
      );
    },
  });

  expect(
    await screen.findByText('Active until Jun 15, 2099'),
  ).toBeOnTheScreen();
});

it('says what a lapse kept', async () => {
  await renderApp({
    route,
    arrange: ({team}) => (team.proExpiresAt = '2020-06-15T12:00:00Z'),
  });

  expect(
    await screen.findByText(/Pro ended on Jun 15, 2020/),
  ).toBeOnTheScreen();
});

it('copies the team ID', async () => {
  const {services, team} = await renderApp({route});

  await pressButton('Copy team ID');

  expect(services.clipboard.setText).toHaveBeenCalledWith(team.id);
});

describe('with activation codes', () => {
  async function openActivationForm() {
    const app = await renderApp({route, arrange: requireActivationCode});
    await pressButton('Upgrade Harbor Grill');
    await fillField('Activation code', 'typed-code');
    return app;
  }

  it('activates Pro', async () => {
    await openActivationForm();

    await pressButton('Activate Pro');

    expect(await screen.findByText('Harbor Grill is on Pro')).toBeOnTheScreen();
  });

  it('keeps a refused code in its field, with the reason', async () => {
    const {server} = await openActivationForm();
    server.fail(
      REDEEM_ROUTE,
      createFieldError('receipt', 'receipt_wrong_team'),
    );

    await pressButton('Activate Pro');

    await screen.findByText('That code belongs to another team.');
    expect(screen.getByDisplayValue('typed-code')).toBeOnTheScreen();
  });

  it('redeems nothing on Cancel', async () => {
    const {server} = await openActivationForm();

    await pressButton('Cancel');

    await screen.findByRole('button', {name: 'Upgrade Harbor Grill'});
    expect(server.getRequests(REDEEM_ROUTE)).toEqual([]);
  });
});
