import type { ReactElement } from 'react';
import { Banner } from '../Banner';

/** Why the last save failed. It goes just above the form's button. */
export function FormError({ error }: { error: { message: string } | null | undefined }): ReactElement | null {
  return error ? <Banner tone="danger" message={error.message} /> : null;
}
