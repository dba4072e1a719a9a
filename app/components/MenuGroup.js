import { StyleSheet, View } from 'react-native';

import { ITEM_GAP, SPACING } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Card from './Card.js';
import FadeIn from './FadeIn.js';
import RowContent from './RowContent.js';
import Touchable from './Touchable.js';

/** Rows in one card. Each of `rows` has the props of RowContent, and optionally `onPress`. */
export default function MenuGroup({ title, rows }) {
  const { colors } = useTheme();

  function renderRow({ onPress, ...content }, index) {
    const Container = onPress ? Touchable : View;
    const dividerStyle = index > 0 && { borderTopWidth: 1, borderTopColor: colors.divider };
    return (
      <Container key={content.title} onPress={onPress} style={[styles.row, dividerStyle]}>
        <RowContent showsChevron={Boolean(onPress)} {...content} />
      </Container>
    );
  }

  return (
    <FadeIn style={styles.group}>
      {title && (
        <AppText role="heading" variant="label" color="textSecondary">
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{rows.map(renderRow)}</Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { gap: 0, padding: 0 },
  row: { padding: ITEM_GAP },
});
