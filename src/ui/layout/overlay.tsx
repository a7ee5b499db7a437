import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

interface OverlayProps {
  label: string;
  /** Called for a tap outside, the Escape key and Android's back button. */
  onClose: () => void;
  closesOnTapOutside?: boolean;
  scrim: string;
  align: 'center' | 'flex-end';
  children: ReactNode;
}

/** A full-screen modal layer. */
export function Overlay({
  label,
  onClose,
  closesOnTapOutside = true,
  scrim,
  align,
  children,
}: OverlayProps): ReactNode {
  const content = (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.content, { backgroundColor: scrim, justifyContent: align }]}
    >
      <View
        style={StyleSheet.absoluteFill}
        {...(closesOnTapOutside && (Platform.OS === 'web' ? { onClick: onClose } : { onTouchEnd: onClose }))}
      />
      {children}
    </KeyboardAvoidingView>
  );
  // iOS presents one native modal at a time, so a `Modal` that is closing would block the share sheet.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal aria-label={label} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>{content}</GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignItems: 'center' } });
