import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';

/** A panel from the bottom edge. Pass `isScrollable={false}` when the child is a list. */
export default function Sheet({
  isVisible,
  title,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const surfaceStyle = { backgroundColor: colors.card, paddingBottom: insets.bottom + SPACING.md };

  return (
    <Overlay
      isVisible={isVisible}
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top + SPACING.lg }]}
    >
      <View style={[styles.sheet, surfaceStyle]}>
        <View style={styles.header}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <IconButton icon="close" fill="muted" label={t('common.close')} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: ITEM_GAP,
    padding: SPACING.md,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  content: { gap: SPACING.md },
});
