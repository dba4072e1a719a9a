import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Drawing from './Drawing.js';
import FadeIn from './FadeIn.js';

/** A drawing, a sentence and the next action, centred in the space that is left. */
export default function EmptyState({
  drawing,
  title,
  message,
  actionLabel,
  actionIcon,
  isActionLoading,
  onAction,
  children,
}) {
  return (
    <FadeIn style={styles.state}>
      <Drawing name={drawing} />
      <AppText role="heading" variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {children}
      {actionLabel && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          isLoading={isActionLoading}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.sm },
});
