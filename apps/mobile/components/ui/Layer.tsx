import type { ReactElement } from 'react';
import { useIsTopLayer } from './layers';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';
import { QuestionDialog } from './QuestionDialog';
import { ToastView } from './ToastView';

/** A modal. A phone shows nothing over one, so the top one draws the toasts and questions inside itself. */
export function Layer({ children, ...frame }: ModalFrameProps): ReactElement {
  const isTop = useIsTopLayer();
  return (
    <ModalFrame {...frame}>
      {children}
      {isTop && <ToastView />}
      {isTop && <QuestionDialog />}
    </ModalFrame>
  );
}
