import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Card from '../../../components/Card.js';
import Icon from '../../../components/Icon.js';
import Pill from '../../../components/Pill.js';
import RowContent from '../../../components/RowContent.js';
import Touchable from '../../../components/Touchable.js';
import { ITEM_GAP, RADIUS, SPACING } from '../../../constants/theme.js';
import { TONE_ICONS } from '../../../constants/tone-icons.js';
import { useFormatter } from '../../../hooks/useFormatter.js';
import { useTheme } from '../../../hooks/useTheme.js';

const STEP_KEYS = ['first', 'second', 'third'];

/**
 * A problem that opens to its answer. `topic` is the key of its text, `status` (`{ tone, label }`)
 * is the phone's current state, and `children` are the actions, mounted only while it is open.
 */
export default function HelpTopic({ topic, icon, status, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderStep(stepKey, index) {
    return (
      <View key={stepKey} accessible style={styles.step}>
        <View style={[styles.stepNumber, { backgroundColor: colors.brand }]}>
          <AppText variant="caption" weight="bold" color="onBrand" maxFontSizeMultiplier={1}>
            {formatNumber(index + 1)}
          </AppText>
        </View>
        <AppText variant="small">{t(`accounts.help.${topic}.steps.${stepKey}`)}</AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.summary}>
          <RowContent icon={icon} title={t(`accounts.help.${topic}.title`)}>
            {status && <Pill icon={TONE_ICONS[status.tone]} {...status} />}
          </RowContent>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={[styles.answer, { borderTopColor: colors.divider }]}>
          {STEP_KEYS.map(renderStep)}
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: ITEM_GAP },
  summary: { flex: 1 },
  answer: { gap: ITEM_GAP, padding: SPACING.md, borderTopWidth: 1 },
  step: { flexDirection: 'row', gap: ITEM_GAP },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: RADIUS.full,
  },
});
