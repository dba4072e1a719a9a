import { use, useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { OverlayCountContext } from '../contexts/OverlayCountContext.js';
import { useTheme } from '../hooks/useTheme.js';
import FadeIn from './FadeIn.js';

/** A modal layer over a scrim. A tap on the scrim and Android's back button call `onClose`. */
export default function Overlay({ isVisible, onClose, style, children }) {
  const { colors } = useTheme();
  const overlayCount = use(OverlayCountContext);

  useEffect(() => {
    if (!isVisible) return undefined;
    // KeyboardAvoidingView does not measure a keyboard that opened before it was mounted.
    Keyboard.dismiss();
    overlayCount.setState(overlayCount.getState() + 1);
    return () => overlayCount.setState(overlayCount.getState() - 1);
  }, [isVisible, overlayCount]);

  if (!isVisible) return null;

  // The Modal has no animation of its own: iOS drops a presentation that starts during a dismissal.
  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <FadeIn isStationary duration={150} style={styles.fill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.layer}>
          <View collapsable={false} onAccessibilityEscape={onClose} style={[styles.layer, style]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </FadeIn>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
