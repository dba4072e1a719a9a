import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows and announces a short result. `tone` is 'success', 'info', 'warning' or 'danger'. */
export function showToast(text, tone = 'success') {
  Toast.show({ type: 'message', text1: text, props: { tone } });
  AccessibilityInfo.announceForAccessibility(text);
}
