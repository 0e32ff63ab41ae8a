import { reasons, type Reason, type RefusalDetails } from '@banquette/core/contract';
import { FirebaseError } from 'firebase/app';

const sentences = {
  ...reasons,
  offline: "You're offline. Connect and try again.",
  unreachable: 'We could not reach Banquette. Check your connection and try again.',
  forbidden: 'This is not available to you. It may have been removed.',
  unexpected: 'Something went wrong. Try again.',
};

export type AppReason = keyof typeof sentences;

/** Any failure, with a message that is ready to show. */
export class AppError extends Error {
  readonly reason: AppReason;
  /** The input at fault, as a dotted path. */
  readonly field: string | undefined;
  readonly details: Partial<RefusalDetails>;
  /** The server may or may not have done the work. */
  readonly outcomeUnknown: boolean;

  constructor(reason: AppReason, details: Partial<RefusalDetails> = {}, cause?: unknown) {
    super(details.message ?? sentences[reason], { cause });
    this.reason = reason;
    this.field = details.field;
    this.details = details;
    this.outcomeUnknown = reason === 'unreachable';
  }
}

export function offline(): AppError {
  return new AppError('offline');
}

export function unreachable(): AppError {
  return new AppError('unreachable');
}

// A call reports a lost connection as `internal`.
const REASON_OF_CODE: Record<string, AppReason> = {
  'functions/internal': 'unreachable',
  'functions/unknown': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'busy',
  'functions/unauthenticated': 'signed-out',
  'auth/network-request-failed': 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'forbidden',
};

function isReason(reason: unknown): reason is Reason {
  return typeof reason === 'string' && reason in reasons;
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (!(error instanceof FirebaseError)) return new AppError('unexpected', {}, error);
  const { details } = error as { details?: Partial<RefusalDetails> };
  if (isReason(details?.reason)) return new AppError(details.reason, details, error);
  return new AppError(REASON_OF_CODE[error.code] ?? 'unexpected', {}, error);
}
