import type { Context } from '../kernel/context';
import { refuse } from '../kernel/refuse';
import type { PaymentService } from './service';

export function providerOf({ services }: Context): PaymentService {
  return services.payments ?? refuse('payments-not-configured');
}
