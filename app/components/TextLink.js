import { StyleSheet } from 'react-native';

import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A small action beside a title or a sentence. */
export default function TextLink({ label, onPress, style }) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="label" color="brandText">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
});
