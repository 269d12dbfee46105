import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {translateError} from '../../../shared/i18n';
import {BillingError, useServices} from '../../../shared/services';
import {useRedeemReceipt} from './useEntitlement';

type Action = 'purchase' | 'restore';

interface CodeRequest {
  resolve(code: string | null): void;
}

function describeFailure(error: Error) {
  return translateError(
    error instanceof BillingError ? `billing_${error.reason}` : error,
  );
}

/** Obtains a receipt from Billing and redeems it. */
export function usePurchase(teamId: string, onUpgraded: () => void) {
  const {createBilling} = useServices();
  const redeemReceipt = useRedeemReceipt();
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  const requestActivationCode = () =>
    new Promise<string | null>(resolve => setCodeRequest({resolve})).finally(
      () => setCodeRequest(null),
    );

  const mutation = useMutation({
    async mutationFn(action: Action) {
      const billing = createBilling({teamId, requestActivationCode});
      const result = await (action === 'purchase'
        ? billing.purchase('pro')
        : billing.restore());
      if (result) {
        await redeemReceipt(teamId, result.receipt);
        onUpgraded();
      }
      return result;
    },
  });

  function getErrorMessage() {
    if (mutation.error) {
      return describeFailure(mutation.error);
    }
    return mutation.variables === 'restore' && mutation.data === null
      ? translateError('nothing_to_restore')
      : null;
  }

  return {
    start: mutation.mutate,
    pendingAction: mutation.isPending ? mutation.variables : null,
    errorMessage: getErrorMessage(),
    /** Set while Billing waits for an activation code. */
    codeRequest,
  };
}
