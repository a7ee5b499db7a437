import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface HostProps {
  label: string;
  /** Called for a tap outside, the Escape key and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

interface OverlayProps extends HostProps {
  closesOnTapOutside?: boolean;
  scrim: string;
  align: 'center' | 'flex-end';
}

/** Avoids `Modal`, which blocks the share sheet while it closes on iOS, and covers toasts on Android. */
function NativeHost({ label, onClose, children }: HostProps): ReactNode {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
  // `KeyboardAvoidingView` ignores a keyboard that is already open when it mounts.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

function WebHost({ label, onClose, children }: HostProps): ReactNode {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}

const Host = Platform.OS === 'web' ? WebHost : NativeHost;

/** A full-screen modal layer. */
export function Overlay({
  label,
  onClose,
  closesOnTapOutside = true,
  scrim,
  align,
  children,
}: OverlayProps): ReactNode {
  const layout = { backgroundColor: scrim, justifyContent: align, paddingTop: useSafeAreaInsets().top };
  const tapHandler = Platform.OS === 'web' ? { onClick: onClose } : { onTouchEnd: onClose };
  return (
    <Host label={label} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.content, layout]}>
        <View style={StyleSheet.absoluteFill} {...(closesOnTapOutside && tapHandler)} />
        {children}
      </KeyboardAvoidingView>
    </Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, alignItems: 'center' } });
