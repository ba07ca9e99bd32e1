import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing } from '@/config/layout';
import { useReducedMotion } from '../useReducedMotion';
import type { VisibleRow } from './rows';
import { TableFooter, TableHeader, TableToolbar } from './TableHeader';
import { TableRowView } from './TableRowView';
import type { Table } from './useTable';

const HEADER_ITEM = 'header';
type Item = VisibleRow | typeof HEADER_ITEM;

/** The list's own header is index 0, so the table's header, its first item, is index 1. */
const STICKY_INDICES = [1];
const SCROLL_DELAY_MS = 100;
const REVEALED_ROW_POSITION = 0.2;

interface Props
  extends PropsWithChildren, Pick<FlatListProps<Item>, 'contentContainerStyle' | 'refreshControl' | 'style'> {
  table: Table | undefined;
  /** Follows the table. */
  footer?: ReactNode;
}

/** A scrolling page: `children`, then the table with virtualised rows and a sticky header, then `footer`. */
export function TableList({ table, footer, children, ...listProps }: Props): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  const animated = !useReducedMotion();
  const items: Item[] = table ? [HEADER_ITEM, ...table.visibleRows] : [];

  // A message or a skeleton is alone on the page, and takes all of its height.
  const isFilling = !table && !footer;
  const revealedRow = table?.revealedRow;
  const lastScrolledRow = useRef<Table['revealedRow']>(undefined);
  const [scrollAttempt, setScrollAttempt] = useState(0);

  const scrollToRevealedRow = useEffectEvent(() => {
    lastScrolledRow.current = revealedRow;
    const index = items.findIndex((item) => item !== HEADER_ITEM && item.row.key === revealedRow?.key);
    if (index >= 0) listRef.current?.scrollToIndex({ index, animated, viewPosition: REVEALED_ROW_POSITION });
  });

  // The delay lets the rows of a newly expanded parent be measured first.
  useEffect(() => {
    if (!revealedRow || revealedRow === lastScrolledRow.current) return undefined;
    const timer = setTimeout(() => scrollToRevealedRow(), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [revealedRow, scrollAttempt]);

  // A row beyond the rendered ones has no position yet, so the list moves towards it and tries again.
  function retryScroll() {
    listRef.current?.scrollToEnd({ animated: false });
    lastScrolledRow.current = undefined;
    setScrollAttempt((attempt) => attempt + 1);
  }

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => (item === HEADER_ITEM ? item : `row-${item.row.key}`)}
      renderItem={({ item }) =>
        table ? item === HEADER_ITEM ? <TableHeader table={table} /> : <TableRowView table={table} item={item} /> : null
      }
      ListHeaderComponent={
        <View style={[styles.sections, isFilling && styles.filling]}>
          {children}
          {table && <TableToolbar table={table} />}
        </View>
      }
      ListHeaderComponentStyle={isFilling && styles.filling}
      ListFooterComponent={
        <View style={styles.sections}>
          {table ? <TableFooter table={table} /> : <View />}
          {footer}
        </View>
      }
      stickyHeaderIndices={table && STICKY_INDICES}
      initialNumToRender={16}
      // Larger batches reach a distant row in fewer attempts.
      maxToRenderPerBatch={revealedRow ? 60 : 10}
      windowSize={11}
      // Clipping detaches the sticky header on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      onScrollToIndexFailed={retryScroll}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.gap },
  filling: { flexGrow: 1 },
});
