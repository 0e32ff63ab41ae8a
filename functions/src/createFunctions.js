import { REGION } from '@banquette/core/contract/region';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { features } from './features';
import { callable } from './kernel/callable';
import { sweepEffects } from './kernel/effects';
/** Fails to compile, naming the call, when the contract has one that no feature handles. */
const all = features;
export function createContext(services) {
    return {
        services,
        reactions: all.flatMap((feature) => feature.reactions ?? []),
        payables: Object.assign({}, ...all.map((feature) => feature.payables)),
    };
}
/** Does all that is due. It is safe to run twice or late, and a step that fails does not stop the next. */
export async function sweep(context, now) {
    for (const step of [...all.flatMap((feature) => feature.sweep ?? []), sweepEffects]) {
        await step(context, now).catch((error) => logger.error('A step of the sweep failed.', error));
    }
}
/** Every Cloud Function, by name, working with the services that the entry point hands in. */
export function createFunctions(services) {
    setGlobalOptions({ region: REGION, maxInstances: 20, memory: '512MiB' });
    const context = createContext(services);
    const functions = {
        sweep: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540, maxInstances: 1, concurrency: 1 }, () => sweep(context, services.clock.now())),
    };
    for (const feature of all) {
        for (const name of Object.keys(feature.calls ?? {})) {
            functions[name] = callable(name, feature, context);
        }
        Object.assign(functions, feature.functions?.(context));
    }
    return functions;
}
