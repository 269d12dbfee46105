import type {BillingFactory, StringStorage} from '../shared/services';

/**
 * The production `Billing`. An activation code is a receipt that the operator
 * issued with `truebite issue-receipt`; the keychain keeps the last one.
 */
export function createActivationCodeBillingFactory(
  secureStorage: StringStorage,
): BillingFactory {
  return ({teamId, requestActivationCode}) => {
    const storageKey = `receipt.${teamId}`;

    async function readStoredReceipt() {
      const receipt = await secureStorage.getItem(storageKey);
      return receipt === null ? null : {receipt};
    }

    return {
      getEntitlement: readStoredReceipt,
      restore: readStoredReceipt,
      async purchase() {
        const receipt = await requestActivationCode();
        if (receipt === null) {
          return null;
        }
        await secureStorage.setItem(storageKey, receipt);
        return {receipt};
      },
    };
  };
}
