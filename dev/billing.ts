import axios, {HttpStatusCode} from 'axios';
import {
  BillingError,
  type BillingFactory,
  type BillingResult,
} from '../src/shared/services';

const TIMEOUT_MS = 15_000;

function toResult(response: {status: number; data: BillingResult}) {
  switch (response.status) {
    case HttpStatusCode.Ok:
      return response.data;
    case HttpStatusCode.NoContent:
    case HttpStatusCode.PreconditionRequired:
      return null;
    case HttpStatusCode.PaymentRequired:
      throw new BillingError('refused');
    default:
      throw new BillingError('unreachable');
  }
}

/**
 * A `Billing` whose receipts come from the dev server. `PUT /dev/billing/{teamId}`
 * sets the team's outcome: grant, lapse, refuse, unreachable or code.
 */
export function createDevBillingFactory(apiUrl: string): BillingFactory {
  return ({teamId, requestActivationCode}) => {
    function requestReceipt(method: 'GET' | 'POST') {
      return axios
        .request<BillingResult>({
          method,
          url: `${apiUrl}/dev/billing/${teamId}/receipt`,
          timeout: TIMEOUT_MS,
          validateStatus: null,
        })
        .catch(() => Promise.reject(new BillingError('unreachable')));
    }

    const getReceipt = async () => toResult(await requestReceipt('GET'));

    return {
      getEntitlement: getReceipt,
      restore: getReceipt,
      async purchase() {
        const response = await requestReceipt('POST');
        if (response.status !== HttpStatusCode.PreconditionRequired) {
          return toResult(response);
        }
        const receipt = await requestActivationCode();
        return receipt === null ? null : {receipt};
      },
    };
  };
}
