import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import QueryList from '../../../components/QueryList.js';
import SearchField from '../../../components/SearchField.js';
import Sheet from '../../../components/Sheet.js';
import { SPACING } from '../../../constants/theme.js';
import NoMatches from './NoMatches.js';

/**
 * A sheet with a search field above a list, which returns to its top when `listKey` changes. Other
 * props are those of QueryList.
 */
export default function SearchSheet({
  title,
  searchLabel,
  searchText,
  onSearch,
  onClose,
  empty,
  listKey,
  ...listProps
}) {
  const { t } = useTranslation();
  // The list asks for the full height, so the sheet does not jump as results come and go.
  const { height } = useWindowDimensions();

  return (
    <Sheet isVisible title={title} isScrollable={false} onClose={onClose}>
      <SearchField label={searchLabel} value={searchText} onChange={onSearch} />
      <QueryList
        key={listKey}
        empty={empty ?? <NoMatches message={t('admin.search.checkSpelling')} />}
        style={{ height }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm },
});
