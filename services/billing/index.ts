import type { BillingService } from './contract';
import { localBilling } from './local';

/** The service that the app uses. */
export const billing: BillingService = localBilling;
