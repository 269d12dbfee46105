export type BillingPlan = 'pro';

export interface BillingResult {
  /** Signed for one team with an expiry. Only the server can verify it. */
  receipt: string;
}

/** The subscription source of one team. Methods reject with `BillingError`. */
export interface Billing {
  /** Resolves with the current receipt, or `null` when the source has none. */
  getEntitlement(): Promise<BillingResult | null>;
  /** Resolves with `null` when the user cancels. */
  purchase(plan: BillingPlan): Promise<BillingResult | null>;
  /** Resolves with `null` when there is no earlier purchase. */
  restore(): Promise<BillingResult | null>;
}

export interface BillingContext {
  teamId: string;
  /** Prompts for an activation code; resolves with `null` on dismissal. */
  requestActivationCode(): Promise<string | null>;
}

export type BillingFactory = (context: BillingContext) => Billing;

export class BillingError extends Error {
  constructor(readonly reason: 'refused' | 'unreachable') {
    super(`Billing request failed: ${reason}`);
    this.name = 'BillingError';
  }
}
