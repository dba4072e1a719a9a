import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { ITEM_GAP } from '../constants/theme.js';
import { TONE_ICONS } from '../constants/tone-icons.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IconDisc from './IconDisc.js';

// A toast leaves the title and Back in view.
const HEADER_CLEARANCE = 88;
const NO_ANIMATION = { type: 'timing', duration: 0 };

/** Draws what `showToast` is given, in inverse colours so that it differs from the cards below. */
export default function ToastHost() {
  const { colors, isMotionReduced } = useTheme();
  const topOffset = useSafeAreaInsets().top + HEADER_CLEARANCE;

  function renderMessage({ isVisible, text1, props: { tone } }) {
    if (!isVisible) return null;
    return (
      <Card isRaised style={[styles.toast, { backgroundColor: colors.text }]}>
        <IconDisc icon={TONE_ICONS[tone]} tone={tone} size={32} />
        <AppText variant="label" color="page">
          {text1}
        </AppText>
      </Card>
    );
  }

  return (
    <Toast
      type="message"
      config={{ message: renderMessage }}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={topOffset}
      visibilityTime={3000}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    paddingVertical: ITEM_GAP,
    borderWidth: 0,
    pointerEvents: 'none',
  },
});
