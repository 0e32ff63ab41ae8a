import { contract } from '@banquette/core/contract';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';

/**
 * Serves every HTTP function as `gateway/<name>`. The emulator starts a 125 MB process for each function that is
 * called, which takes over a second. Through here, they all share a few warm ones.
 */
export function createGateway(functions: Record<string, unknown>): HttpsFunction {
  const served = Object.keys(functions).filter((name) => name in contract || /^(dev|photo$)/.test(name));
  return onRequest({ timeoutSeconds: 540 }, async (request, response) => {
    const [, name = ''] = request.path.split('/');
    if (served.includes(name)) await (functions[name] as HttpsFunction)(request, response);
    else response.sendStatus(404);
  });
}
