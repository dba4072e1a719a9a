import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import AppText from './AppText.js';
import FadeIn from './FadeIn.js';
import TextLink from './TextLink.js';

/** A titled part of a screen, with an optional action beside the title. */
export default function Section({ title, actionLabel, onAction, children }) {
  return (
    <FadeIn style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        {actionLabel && <TextLink label={actionLabel} onPress={onAction} style={styles.action} />}
      </View>
      {children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  section: { gap: ITEM_GAP },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  // The touch target is taller than the title and must not push the content down.
  action: { marginVertical: -SPACING.sm },
});
