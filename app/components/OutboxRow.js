import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ITEM_GAP } from '../constants/theme.js';
import { useDraftRoute } from '../hooks/outbox/useDraftRoute.js';
import Card from './Card.js';
import OutboxRowContent from './OutboxRowContent.js';

/** An outbox item in a list. If `isPressable`, a draft opens its form and any other item the outbox. */
export default function OutboxRow({ item, isPressable = true, ...contentProps }) {
  const navigation = useNavigation();
  const draftRoute = useDraftRoute(item);

  function openItem() {
    if (item.status === 'draft' && draftRoute) navigation.navigate(draftRoute, { itemId: item.id });
    else navigation.navigate('Tabs', { screen: 'Outbox' }, { pop: true });
  }

  return (
    <Card onPress={isPressable ? openItem : undefined} style={styles.card}>
      <OutboxRowContent item={item} {...contentProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: ITEM_GAP },
});
