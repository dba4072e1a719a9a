import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card.js';
import IconButton from '../../../components/IconButton.js';
import Touchable from '../../../components/Touchable.js';
import { ITEM_GAP } from '../../../constants/theme.js';

/** A draft's card. Delete is beside the pressable area, since a screen reader skips a nested button. */
export default function DeletableCard({ onPress, onDelete, children }) {
  const { t } = useTranslation();
  const Content = onPress ? Touchable : View;

  return (
    <Card style={styles.card}>
      <Content onPress={onPress} style={styles.content}>
        {children}
      </Content>
      <IconButton
        icon="trash-can-outline"
        color="danger"
        fill="muted"
        label={t('outbox.deleteDraft')}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: ITEM_GAP },
  content: { flex: 1, padding: ITEM_GAP },
});
