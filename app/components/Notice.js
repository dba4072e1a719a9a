import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS, SPACING } from '../constants/theme.js';
import { TONE_ICONS } from '../constants/tone-icons.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A tinted message. With `onPress` all of it is a button, marked by `actionLabel` or a chevron. */
export default function Notice({ tone = 'warning', icon, title, message, actionLabel, ...props }) {
  const { colors } = useTheme();
  const { text, fill } = colors.tones[tone];
  const Container = props.onPress ? Touchable : View;
  const backgroundColor = tone === 'warning' ? colors.tintedPanel : fill;

  return (
    <Container
      accessible
      {...props}
      style={[styles.notice, { backgroundColor, borderColor: colors.divider }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone]} size={22} color={text} />
      <View style={styles.text}>
        {Boolean(title) && <AppText variant="label">{title}</AppText>}
        {Boolean(message) && <AppText variant="small">{message}</AppText>}
        {actionLabel && (
          <AppText variant="label" style={[styles.action, { color: text }]}>
            {actionLabel}
          </AppText>
        )}
      </View>
      {props.onPress && !actionLabel && <Icon name="chevron-right" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ITEM_GAP,
    paddingHorizontal: ITEM_GAP,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
