import { refuse } from '../kernel/refuse';
export function providerOf({ services }) {
    return services.payments ?? refuse('payments-not-configured');
}
