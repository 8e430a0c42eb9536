import type { Config } from '../../config';
import type { PaymentProvider } from '../../ports/payments';
import { localPayments } from './local';

export async function choosePayments(_config: Config): Promise<PaymentProvider> {
  return localPayments();
}
