import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from '../../styles/ui/Overlay.styles.ts';
import { TapShield } from './TapShield.tsx';

interface Props {
  label: string;
  /** For Android's back button and the Escape key. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Dims the app under a sheet or dialog. It shows for as long as it is rendered. */
export function Overlay({ label, onClose, style, children }: Props) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, style]}>
        {children}
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}
