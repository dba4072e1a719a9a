import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../hooks/useTheme.js';

/** A modal layer over a scrim. A tap on the scrim and Android's back button call `onClose`. */
export default function Overlay({ isVisible, onClose, style, children }) {
  const { colors, isMotionReduced } = useTheme();
  if (!isVisible) return null;

  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View onAccessibilityEscape={onClose} style={[styles.layer, style]}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: 'box-none' },
});
