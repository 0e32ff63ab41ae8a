import type { ReactElement } from 'react';
import { useHasLayers } from './layers';
import { QuestionDialog } from './QuestionDialog';
import { ToastView } from './ToastView';

/** Draws toasts and questions while no sheet or dialog is open. Mounted once, last in the root layout. */
export function OverlayHost(): ReactElement | null {
  if (useHasLayers()) return null;
  return (
    <>
      <ToastView />
      <QuestionDialog />
    </>
  );
}
