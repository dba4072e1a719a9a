import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText.js';
import Drawing from '../../../components/Drawing.js';
import FadeIn from '../../../components/FadeIn.js';
import OutboxRow from '../../../components/OutboxRow.js';
import { SPACING } from '../../../constants/theme.js';
import { useOutboxNote } from '../../../hooks/outbox/useOutboxNote.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useIsScreenShort } from '../../../hooks/useIsScreenShort.js';
import { useTheme } from '../../../hooks/useTheme.js';

const OUTCOME_STYLES = {
  sending: { drawing: 'outbox', tone: 'info' },
  sent: { drawing: 'sent', tone: 'success' },
  queued: { drawing: 'queued', tone: 'warning' },
  rejected: { drawing: 'error', tone: 'danger' },
};

/** The drawing and text of a send's `outcome`, above the outbox `item` that it concerns. */
export default function SendOutcome({ outcome, item }) {
  const { t } = useTranslation();
  const { drawing, tone } = OUTCOME_STYLES[outcome];
  const color = useTheme().colors.tones[tone].text;
  const title = t(`outbox.confirmation.${outcome}.title`);
  const reason = useOutboxNote(item);
  const isScreenShort = useIsScreenShort();
  useAnnouncement(title);

  return (
    <View style={styles.outcome}>
      <FadeIn key={outcome} style={styles.summary}>
        <Drawing name={drawing} isSmall={isScreenShort} />
        <View style={styles.title}>
          {outcome === 'sending' && <ActivityIndicator aria-hidden color={color} />}
          <AppText role="heading" variant="title" align="center" style={{ color }}>
            {title}
          </AppText>
        </View>
        <AppText color="textSecondary" align="center">
          {t(`outbox.confirmation.${outcome}.message`, { reason })}
        </AppText>
      </FadeIn>
      <OutboxRow item={item} isPressable={false} note={outcome === 'rejected' ? null : reason} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  summary: { alignItems: 'center', gap: SPACING.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
});
