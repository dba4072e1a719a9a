import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { TONE_ICONS } from '../constants/tone-icons.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import IconDisc from './IconDisc.js';
import Overlay from './Overlay.js';

/** A question or a result. `actions` are Button props; by default only the first is primary. */
export default function Dialog({
  isVisible,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  title,
  message,
  actions,
  onClose,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + SPACING.md;
  useAnnouncement(isVisible && title);

  return (
    <Overlay isVisible={isVisible} onClose={onClose} style={[styles.layer, { paddingVertical }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.dialog, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.content}
      >
        <View style={styles.summary}>
          <IconDisc icon={icon} tone={tone} size={72} />
          <AppText role="heading" variant="section" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
        {children}
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'secondary'} {...action} />
        ))}
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderRadius: RADIUS.lg },
  content: { gap: ITEM_GAP, padding: SPACING.lg },
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
});
