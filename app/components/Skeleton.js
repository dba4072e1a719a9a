import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as Animatable from 'react-native-animatable';

import { ITEM_GAP, RADIUS } from '../constants/theme.js';
import { useServices } from '../hooks/useServices.js';
import { useTheme } from '../hooks/useTheme.js';
import Card from './Card.js';

const PULSE = { 0: { opacity: 1 }, 0.5: { opacity: 0.5 }, 1: { opacity: 1 } };

/** A loading placeholder: `count` of 'rows' or 'tiles', or a 'block' of `height`. */
export default function Skeleton({ variant = 'rows', count = 4, height = 160 }) {
  const { t } = useTranslation();
  const { animationOptions } = useServices();
  const { colors, isMotionReduced } = useTheme();
  const fillStyle = { backgroundColor: colors.track };

  function renderShape(index) {
    if (variant === 'tiles') return <View key={index} style={[styles.tile, fillStyle]} />;
    return (
      <Card key={index} style={styles.row}>
        <View style={[styles.thumbnail, fillStyle]} />
        <View style={styles.lines}>
          <View style={[styles.line, fillStyle]} />
          <View style={[styles.line, styles.shortLine, fillStyle]} />
        </View>
      </Card>
    );
  }

  return (
    <Animatable.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      animation={isMotionReduced ? undefined : PULSE}
      duration={1400}
      iterationCount="infinite"
      style={styles.shapes}
      {...animationOptions}
    >
      {variant === 'block' ? (
        <View style={[styles.block, fillStyle, { height }]} />
      ) : (
        Array.from({ length: count }, (_, index) => renderShape(index))
      )}
    </Animatable.View>
  );
}

const styles = StyleSheet.create({
  shapes: { flexDirection: 'row', flexWrap: 'wrap', gap: ITEM_GAP },
  block: { width: '100%', borderRadius: RADIUS.md },
  tile: { flexGrow: 1, flexBasis: '45%', height: 80, borderRadius: RADIUS.md },
  row: { flexDirection: 'row', alignItems: 'center', width: '100%', padding: ITEM_GAP },
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.sm },
  lines: { flex: 1, gap: ITEM_GAP },
  line: { width: '80%', height: 12, borderRadius: RADIUS.full },
  shortLine: { width: '45%' },
});
