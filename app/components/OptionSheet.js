import { normalizeSearchText } from '@pathchitra/functions/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ITEM_GAP, RADIUS } from '../constants/theme.js';
import { useTheme } from '../hooks/useTheme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import RowContent from './RowContent.js';
import SearchField from './SearchField.js';
import Sheet from './Sheet.js';
import Touchable from './Touchable.js';

const MIN_SEARCHABLE_OPTION_COUNT = 16;

/** A sheet of `{ value, label, description, icon }` options that closes on a choice. */
export default function OptionSheet({ isVisible, title, options, value, onChange, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [searchText, setSearchText] = useState('');
  if (!isVisible) return null;

  const searchKey = normalizeSearchText(searchText);
  const matches = options.filter(({ label }) => normalizeSearchText(label).includes(searchKey));

  function closeSheet() {
    setSearchText('');
    onClose();
  }

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    const selectOption = () => {
      closeSheet();
      onChange(option.value);
    };
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        onPress={selectOption}
        style={[styles.option, isSelected && { backgroundColor: colors.tintedCard }]}
      >
        <View style={styles.content}>
          <RowContent icon={option.icon} title={option.label} subtitle={option.description} />
        </View>
        {isSelected && <Icon name="check" />}
      </Touchable>
    );
  }

  return (
    <Sheet isVisible title={title} isScrollable={false} onClose={closeSheet}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} value={searchText} onChange={setSearchText} />
      )}
      <FlatList
        data={matches}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        renderItem={renderOption}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.empty}>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: ITEM_GAP,
    borderRadius: RADIUS.md,
  },
  content: { flex: 1 },
  empty: { margin: ITEM_GAP },
});
