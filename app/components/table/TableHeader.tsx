import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, usePageMetrics } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SORT_ICON_WIDTH } from './layout';
import { LABEL_COLUMN_ID } from './model';
import { ScaledText } from '../ScaledText';
import { findDeltaColumn } from './TableRowView';
import type { Table } from './useTable';

interface SortButtonProps {
  table: Table;
  columnId: string;
  title: string;
  /** Defaults to the scale of the table's figures. */
  scale?: number;
  style: StyleProp<ViewStyle>;
}

function SortButton({ table, columnId, title, scale = table.layout.textScale, style }: SortButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDescending } = table.sort;
  const isSorted = table.sort.columnId === columnId;
  const isLabel = columnId === LABEL_COLUMN_ID;
  // The arrow's room stays free, so that neighbouring titles never touch.
  const arrowSpace = !isLabel && !isSorted && { paddingLeft: SORT_ICON_WIDTH * scale };
  const order = isSorted ? (isDescending ? 'sortedDescending' : 'sortedAscending') : 'sortBy';
  return (
    <Touchable
      aria-label={t(`table.${order}`, { column: title })}
      onPress={() => table.toggleSort(columnId)}
      style={[styles.sortButton, arrowSpace, style]}
    >
      <ScaledText
        scale={scale}
        variant="caption"
        weight="medium"
        color={isSorted ? 'primary' : 'secondaryText'}
        align={isLabel ? 'left' : 'right'}
        style={styles.shrink}
      >
        {title}
      </ScaledText>
      {isSorted && (
        <Icon name={isDescending ? 'arrow-down' : 'arrow-up'} size={SORT_ICON_WIDTH * scale} color="primary" />
      )}
    </Touchable>
  );
}

/** The top of the table's card, which scrolls away: the search field, and the label's header in a stacked table. */
export function TableToolbar({ table }: { table: Table }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { model, layout } = table;
  const { fontScale } = usePageMetrics();
  const deltaColumn = findDeltaColumn(layout, table.sort.columnId);
  return (
    <View style={styles.toolbar}>
      {model.isSearchable && (
        <View style={styles.search}>
          <SearchField isOnCard value={table.search} onChange={table.setSearch} />
        </View>
      )}
      {layout.isStacked && (
        <View style={styles.labelLine}>
          <SortButton
            table={table}
            columnId={LABEL_COLUMN_ID}
            title={model.labelTitle}
            scale={fontScale}
            style={styles.stackedLabel}
          />
          {deltaColumn && (
            <Text variant="caption" color="secondaryText" align="right" style={styles.deltaTitle}>
              {t('table.deltaOf', { column: deltaColumn.title })}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** The sortable column titles, which stay visible while the rows scroll. */
export function TableHeader({ table }: { table: Table }): ReactElement {
  const styles = useStyles();
  const { model, layout } = table;
  return (
    <View style={styles.header}>
      <View style={[styles.titles, layout.isStacked && styles.stackedTitles]}>
        {!layout.isStacked && (
          <SortButton table={table} columnId={LABEL_COLUMN_ID} title={model.labelTitle} style={styles.label} />
        )}
        {layout.columns.map(({ id, headerTitle, width }) => (
          <SortButton key={id} table={table} columnId={id} title={headerTitle} style={{ width, minWidth: width }} />
        ))}
      </View>
    </View>
  );
}

/** Closes the table's card. */
export function TableFooter({ table }: { table: Table }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {table.visibleRows.length === 0 && (
        <Text variant="label" color="secondaryText" align="center" style={styles.emptyMessage}>
          {table.search ? t('common.noMatches', { search: table.search }) : t('states.emptyTitle')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    minHeight: 10,
    paddingHorizontal: spacing.card,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  search: { paddingTop: spacing.card },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: 8, marginBottom: -8 },
  header: { paddingHorizontal: spacing.card, backgroundColor: colors.card },
  titles: { flexDirection: 'row', justifyContent: 'flex-end', borderBottomWidth: 1, borderBottomColor: colors.divider },
  stackedTitles: { flexWrap: 'wrap' },
  sortButton: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1, justifyContent: 'flex-start' },
  stackedLabel: { flexShrink: 1, justifyContent: 'flex-start' },
  deltaTitle: { flex: 1, paddingVertical: 8 },
  shrink: { flexShrink: 1 },
  footer: {
    minHeight: 10,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  emptyMessage: { padding: 24 },
}));
