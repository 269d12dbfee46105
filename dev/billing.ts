import axios, {isAxiosError} from 'axios';
import {
  BillingError,
  type BillingFactory,
  type BillingResult,
} from '../src/shared/services';

const TIMEOUT_MS = 15_000;
const STATUS_PAYMENT_REQUIRED = 402;
const STATUS_NO_CONTENT = 204;

/**
 * A `Billing` whose receipts come from the dev server. The team's outcome
 * (grant, lapse, refuse, unreachable) is set with `PUT /dev/billing/{teamId}`.
 */
export function createDevBillingFactory(apiUrl: string): BillingFactory {
  return ({teamId}) => {
    async function requestReceipt(method: 'GET' | 'POST') {
      try {
        const response = await axios.request<BillingResult>({
          method,
          url: `${apiUrl}/dev/billing/${teamId}/receipt`,
          timeout: TIMEOUT_MS,
        });
        return response.status === STATUS_NO_CONTENT ? null : response.data;
      } catch (error) {
        const isRefused =
          isAxiosError(error) && error.status === STATUS_PAYMENT_REQUIRED;
        throw new BillingError(isRefused ? 'refused' : 'unreachable');
      }
    }

    return {
      getEntitlement: () => requestReceipt('GET'),
      purchase: () => requestReceipt('POST'),
      restore: () => requestReceipt('GET'),
    };
  };
}
