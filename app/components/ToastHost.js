import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import { TONE_ICONS } from '../constants/tone-icons.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IconDisc from './IconDisc.js';

const NO_ANIMATION = { type: 'timing', duration: 0 };

const TOAST_TYPES = {
  message: ({ isVisible, text1, props: { tone } }) =>
    isVisible && (
      <Card isRaised style={styles.toast}>
        <IconDisc icon={TONE_ICONS[tone]} tone={tone} size={32} />
        <AppText variant="label">{text1}</AppText>
      </Card>
    ),
};

/** Draws what `showToast` is given. */
export default function ToastHost() {
  const { isMotionReduced } = useTheme();
  const topOffset = useSafeAreaInsets().top + SPACING.sm;
  return (
    <Toast
      type="message"
      config={TOAST_TYPES}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={topOffset}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: { flexDirection: 'row', alignItems: 'center', maxWidth: '92%', paddingVertical: ITEM_GAP },
});
