import { onlineManager } from '@tanstack/react-query';
import { offline, toAppError } from './errors';

/** Runs work that needs the network. It is refused at once when offline, and any failure is an `AppError`. */
export async function whenOnline<Result>(work: () => Promise<Result>): Promise<Result> {
  if (!onlineManager.isOnline()) throw offline();
  try {
    return await work();
  } catch (error) {
    throw toAppError(error);
  }
}
