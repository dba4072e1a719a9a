import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ITEM_GAP } from '../constants/theme.js';
import { useScrollProps } from '../hooks/useScrollProps.js';
import Button from './Button.js';
import QueryPlaceholder from './QueryPlaceholder.js';
import SavedDataNotice from './SavedDataNotice.js';
import Skeleton from './Skeleton.js';

/**
 * A virtualised list of a query's records, with paging, pull to refresh and every state. `header`
 * and `empty` are elements; `renderItem` and other props are FlatList's.
 */
export default function QueryList({ query, header, empty, ...listProps }) {
  const { t } = useTranslation();
  const { data, error, savedAtMs, hasMore, isLoadingMore, isRefreshing, loadMore, refetch } = query;
  const scrollProps = useScrollProps({ gap: ITEM_GAP, onRefresh: refetch, isRefreshing });
  const hasHeader = Boolean(header || (error && savedAtMs));

  function renderFooter() {
    if (isLoadingMore) return <Skeleton count={1} />;
    if (!error || !hasMore) return null;
    return <Button variant="secondary" label={t('query.loadMore')} onPress={loadMore} />;
  }

  return (
    <FlatList
      data={data}
      keyExtractor={(record) => record.id}
      // After a failure the footer's button pages instead, or the list would retry without end.
      onEndReached={error ? undefined : loadMore}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={
        hasHeader ? (
          <View style={styles.header}>
            {header}
            <SavedDataNotice query={query} />
          </View>
        ) : null
      }
      ListEmptyComponent={data ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={renderFooter()}
      {...scrollProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: ITEM_GAP },
});
