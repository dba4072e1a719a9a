import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  const words = [firstWord, ...otherWords.slice(-1)];
  return words.map(([initial]) => initial?.toUpperCase()).join('');
}

/** A person's initials in a ring. */
export default function Avatar({ name, size = 56 }) {
  const { colors } = useTheme();
  const ringStyle = { backgroundColor: colors.tintedCard, borderColor: colors.brand };

  return (
    <View aria-hidden style={[styles.ring, ringStyle, { width: size, height: size }]}>
      <AppText variant={size < 56 ? 'label' : 'heading'} weight="bold" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 3,
  },
});
