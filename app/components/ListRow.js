import { StyleSheet } from 'react-native';

import { ITEM_GAP } from '../constants/theme.js';
import Card from './Card.js';
import RowContent from './RowContent.js';

/** One item of a list, as a card. It takes the props of RowContent. */
export default function ListRow({ onPress, ...content }) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <RowContent showsChevron={Boolean(onPress) && !content.trailing} {...content} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: ITEM_GAP },
});
