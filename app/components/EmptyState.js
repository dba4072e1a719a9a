import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme.js';
import { useIsScreenShort } from '../hooks/useIsScreenShort.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Drawing from './Drawing.js';
import FadeIn from './FadeIn.js';

/**
 * A drawing, a sentence and the next action, centred in the space that is left. It shrinks on a
 * short screen, with large text, and when `isCompact`, so that its action stays in view.
 */
export default function EmptyState({
  drawing,
  title,
  message,
  actionLabel,
  actionIcon,
  isActionLoading,
  onAction,
  isCompact = false,
  children,
}) {
  const isSmall = useIsScreenShort() || isCompact;

  return (
    <FadeIn style={[styles.state, isSmall && styles.small]}>
      <Drawing name={drawing} isSmall={isSmall} />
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
          size={isSmall ? 'small' : 'medium'}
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
  small: { gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: 0 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.sm },
});
