import { View } from 'react-native';

import AppText from '../../../components/AppText.js';

/** Free text below its label; nothing when the text is empty. */
export default function LabelledText({ label, text }) {
  if (!text) return null;
  return (
    <View accessible>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}
