import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** Puts a label above a control, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <View accessible role="alert" style={styles.error}>
          <Icon name="alert-circle-outline" size={16} color="danger" />
          <AppText variant="small" color="danger">
            {error}
          </AppText>
        </View>
      )}
      {Boolean(hint) && !error && (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
