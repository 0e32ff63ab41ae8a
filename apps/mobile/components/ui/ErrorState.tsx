import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

export interface ShownError {
  message: string;
  reason?: string;
}

interface ErrorStateProps {
  error: ShownError;
  onRetry?: () => unknown;
  className?: string;
}

export function ErrorState({ error, onRetry, className }: ErrorStateProps): ReactElement {
  const offline = error.reason === 'offline';
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={offline ? 'No connection' : 'That did not load'}
      message={error.message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
      className={className}
    />
  );
}
