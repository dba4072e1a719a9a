import { SectionList, StyleSheet, View } from 'react-native';

import OutboxRow from '../../../components/OutboxRow.js';
import { ITEM_GAP } from '../../../constants/theme.js';
import { useOutbox } from '../../../hooks/outbox/useOutbox.js';
import { useScrollProps } from '../../../hooks/useScrollProps.js';
import CorruptItemRow from './CorruptItemRow.js';
import DraftRow from './DraftRow.js';
import OutboxPlaceholder from './OutboxPlaceholder.js';
import OutboxSectionHeader from './OutboxSectionHeader.js';

function buildSections(items, corruptItemIds) {
  const waitingItems = items.filter((item) => item.status !== 'draft');
  const drafts = items.filter((item) => item.status === 'draft');
  return [
    { key: 'needsAttention', data: waitingItems.filter((item) => item.needsAttention) },
    { key: 'queued', data: waitingItems.filter((item) => !item.needsAttention) },
    { key: 'drafts', data: [...drafts, ...corruptItemIds.map((id) => ({ id, isCorrupt: true }))] },
  ].filter((section) => section.data.length > 0);
}

/** The outbox items in sections: those that need attention, queued ones and drafts. */
export default function OutboxList({ onRefresh, onDelete }) {
  const { items, corruptItemIds, loadStatus, sendNow } = useOutbox();
  // The Retry button shows the progress, so the refresh indicator ends with the gesture.
  const scrollProps = useScrollProps({ gap: 0, onRefresh });

  function renderRow(item) {
    if (item.isCorrupt) return <CorruptItemRow onDelete={() => onDelete(item.id)} />;
    if (item.status === 'draft') return <DraftRow item={item} onDelete={() => onDelete(item.id)} />;
    return <OutboxRow item={item} isPressable={false} />;
  }

  return (
    <SectionList
      sections={buildSections(items, corruptItemIds)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      renderSectionHeader={({ section }) => <OutboxSectionHeader name={section.key} />}
      stickySectionHeadersEnabled={false}
      ListEmptyComponent={<OutboxPlaceholder loadStatus={loadStatus} onRetry={sendNow} />}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: ITEM_GAP },
});
