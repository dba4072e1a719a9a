import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import Icon from './Icon.js';

/** An icon on a disc of one of the palette's tones. */
export default function IconDisc({ icon, tone = 'brand', size = 40 }) {
  const { text, fill } = useTheme().colors.tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size * 0.55} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
