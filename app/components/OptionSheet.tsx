import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '@/config/layout';
import { createSearchFilter } from '@/format/search';
import { BottomSheet } from './BottomSheet';
import { Footnote } from './Footnote';
import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
}

export interface OptionSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  onClose(): void;
}

/** A single choice. A long list can be searched. */
export function OptionSheet<Value>({ options, value, onChange, ...sheet }: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchesSearch = createSearchFilter(search);

  function closeSheet() {
    setSearch('');
    sheet.onClose();
  }

  return (
    <BottomSheet {...sheet} onClose={closeSheet} hasOwnScroll>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField value={search} onChange={setSearch} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => matchesSearch(option.label))}
        keyExtractor={(option) => JSON.stringify(option.value) ?? ''}
        keyboardShouldPersistTaps="handled"
        style={isSearchable ? styles.searchableList : styles.list}
        contentContainerStyle={styles.content}
        ListEmptyComponent={<Footnote>{t('common.noMatches', { search })}</Footnote>}
        renderItem={({ item: { value: optionValue, ...option } }) => (
          <OptionRow
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              closeSheet();
              onChange(optionValue);
            }}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  list: { flexGrow: 0 },
  // A fixed height keeps the search field in place while the results change.
  searchableList: { flexGrow: 0, height: 480 },
  content: { gap: 10, paddingHorizontal: spacing.page },
});
