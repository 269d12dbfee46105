import {FakeStorage} from '../../test/fakes';
import {createActivationCodeBillingFactory} from './activationCodeBilling';

function createBilling(
  storage: FakeStorage,
  teamId: string,
  activationCode: string | null,
) {
  return createActivationCodeBillingFactory(storage)({
    teamId,
    requestActivationCode: async () => activationCode,
  });
}

it('returns the activation code as the receipt of a purchase', async () => {
  const billing = createBilling(new FakeStorage(), 'team-1', 'code');

  expect(await billing.purchase('pro')).toEqual({receipt: 'code'});
});

it('returns null when the prompt is dismissed', async () => {
  const billing = createBilling(new FakeStorage(), 'team-1', null);

  expect(await billing.purchase('pro')).toBeNull();
});

it('restores an earlier purchase', async () => {
  const storage = new FakeStorage();
  await createBilling(storage, 'team-1', 'code').purchase('pro');

  const result = await createBilling(storage, 'team-1', null).restore();

  expect(result).toEqual({receipt: 'code'});
});

it("does not return another team's receipt", async () => {
  const storage = new FakeStorage();
  await createBilling(storage, 'team-1', 'code').purchase('pro');

  const result = await createBilling(storage, 'team-2', null).getEntitlement();

  expect(result).toBeNull();
});
