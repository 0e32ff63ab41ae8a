import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { GestureRoot } from './GestureRoot';
import { passThrough } from './passThrough';

export interface ModalFrameProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app and holds the focus. The backdrop, Escape and Android's Back all ask it to close. */
export function ModalFrame({ label, onClose, children }: ModalFrameProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureRoot style={{ flex: 1 }}>
        <View
          aria-hidden
          className="absolute inset-0 bg-black/70"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView behavior="padding" style={[passThrough, { flex: 1 }]}>
          <View style={[passThrough, { flex: 1 }]}>{children}</View>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
