import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../hooks/useTheme.js';

/** The fields that an audit entry changed, each with its former value struck through. */
export default function AuditChanges({ changes }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (changes.length === 0) return null;

  function renderChange({ label, from, to }) {
    return (
      <AppText
        key={label}
        variant="small"
        color="textSecondary"
        aria-label={from ? t('admin.audit.change', { label, from, to }) : undefined}
      >
        {`${label}: `}
        {from && (
          <>
            <AppText variant="small" color="textSecondary" style={styles.formerValue}>
              {from}
            </AppText>
            {' → '}
          </>
        )}
        <AppText variant="label">{to}</AppText>
      </AppText>
    );
  }

  return (
    <View style={[styles.panel, { backgroundColor: colors.muted }]}>
      {changes.map(renderChange)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: ITEM_GAP, borderRadius: RADIUS.sm },
  formerValue: { textDecorationLine: 'line-through' },
});
