import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing, TOUCH_TARGET } from '@/config/layout';
import { createThemedStyles } from '@/config/theme';
import { useFormat } from '@/format/FormatContext';
import { DeltaBadge } from '../DeltaBadge';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { ScaledText } from '../ScaledText';
import { Text } from '../Text';
import { CHEVRON_WIDTH, formatCell, type ColumnLayout, type TableLayout } from './layout';
import type { TableCell } from './model';
import type { VisibleRow } from './rows';
import type { Table } from './useTable';

/** The column whose change the rows show: the sorted one if it has a comparison, else the first that has. */
export function findDeltaColumn({ columns }: TableLayout, sortedColumnId: string): ColumnLayout | undefined {
  const comparedColumns = columns.filter((column) => column.hasComparison);
  return comparedColumns.find(({ id }) => id === sortedColumnId) ?? comparedColumns[0];
}

interface CellProps {
  column: ColumnLayout;
  cell: TableCell | undefined;
  scale: number;
}

function Cell({ column, cell, scale }: CellProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const value = cell?.value ?? null;
  return (
    <View style={[styles.cell, { width: column.width }]}>
      {column.kind === 'delta' ? (
        <DeltaBadge value={value} kind={column.deltaKind} scale={scale} />
      ) : (
        <ScaledText
          scale={scale}
          variant="label"
          weight={column.emphasis === 'strong' ? 'bold' : 'regular'}
          color={column.emphasis === 'muted' ? 'secondaryText' : 'text'}
        >
          {formatCell(column, value, format)}
        </ScaledText>
      )}
      {column.hasComparison && (
        <ScaledText scale={scale} variant="caption" color="secondaryText">
          {formatCell(column, cell?.previous ?? null, format)}
        </ScaledText>
      )}
    </View>
  );
}

interface Props extends VisibleRow {
  layout: TableLayout;
  sortedColumnId: string;
  isFirst: boolean;
  isHighlighted: boolean;
  setExpanded: Table['setExpanded'];
}

/** Reads each figure with its column's title, which a screen reader cannot see above it. */
function useRowDescription({ row, layout }: Props, deltaColumn: ColumnLayout | undefined): string {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = layout.columns.map((column) => {
    const cell = row.cells[column.id];
    const figure = `${column.headerTitle} ${formatCell(column, cell?.value ?? null, format)}`;
    if (!column.hasComparison) return figure;
    const previous = `${t('common.lastYear')} ${formatCell(column, cell?.previous ?? null, format)}`;
    const delta = column === deltaColumn && formatCell({ ...column, kind: 'delta' }, cell?.delta ?? null, format);
    return [figure, previous, delta].filter(Boolean).join(', ');
  });
  return [row.label, row.caption, ...figures].filter(Boolean).join('; ');
}

const LABEL_WEIGHTS = { total: 'bold', parent: 'bold', child: 'regular', plain: 'medium' } as const;

const MemoizedRow = memo(function Row(props: Props): ReactElement {
  const { row, role, isExpanded, layout, sortedColumnId, isFirst, isHighlighted, setExpanded } = props;
  const styles = useStyles();
  const deltaColumn = findDeltaColumn(layout, sortedColumnId);
  const description = useRowDescription(props, deltaColumn);
  const isParent = role === 'parent';
  const onPress = isParent ? () => setExpanded(row.key, !isExpanded) : row.onPress;

  const label = (
    <View style={[styles.label, !layout.isStacked && styles.inlineLabel, role === 'child' && styles.childLabel]}>
      {isParent && <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={CHEVRON_WIDTH} color="primary" />}
      <View style={styles.names}>
        <View style={styles.nameLine}>
          <Text variant="label" weight={LABEL_WEIGHTS[role]} style={styles.name}>
            {row.label}
          </Text>
          {!isParent && onPress && <Icon name="chevron-right" size={16} color="secondaryText" />}
        </View>
        {row.caption !== undefined && (
          <Text variant="caption" color="secondaryText">
            {row.caption}
          </Text>
        )}
      </View>
      {deltaColumn && <DeltaBadge value={row.cells[deltaColumn.id]?.delta ?? null} kind={deltaColumn.deltaKind} />}
    </View>
  );

  return (
    <View style={styles.card}>
      <ListRow
        aria-label={description}
        aria-expanded={isParent ? isExpanded : undefined}
        style={[styles.surface, role === 'child' && styles.childSurface, isHighlighted && styles.highlighted]}
        testID={`row-${row.key}`}
        onPress={onPress}
      >
        <View style={[styles.row, !isFirst && styles.divider]}>
          {layout.isStacked && label}
          <View style={[styles.cells, layout.isStacked && styles.stackedCells]}>
            {!layout.isStacked && label}
            {layout.columns.map((column) => (
              <Cell key={column.id} column={column} cell={row.cells[column.id]} scale={layout.textScale} />
            ))}
          </View>
        </View>
      </ListRow>
    </View>
  );
});

/** Passes only the row's own state on, so that a change elsewhere in the table does not render it again. */
export function TableRowView({ table, item }: { table: Table; item: VisibleRow }): ReactElement {
  return (
    <MemoizedRow
      {...item}
      layout={table.layout}
      sortedColumnId={table.sort.columnId}
      isFirst={item === table.visibleRows[0]}
      isHighlighted={item.row.key === table.revealedRow?.key}
      setExpanded={table.setExpanded}
    />
  );
}

const CARD_EDGE = 4;

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: CARD_EDGE, backgroundColor: colors.card },
  surface: { paddingHorizontal: spacing.card - CARD_EDGE },
  childSurface: { backgroundColor: colors.sheet },
  highlighted: { backgroundColor: colors.primaryTint },
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 4, paddingVertical: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { flexDirection: 'row', alignItems: 'center' },
  inlineLabel: { flex: 1 },
  childLabel: { paddingLeft: CHEVRON_WIDTH },
  names: { flex: 1, paddingRight: 4 },
  nameLine: { flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  stackedCells: { flexWrap: 'wrap', alignItems: 'flex-start', rowGap: 6 },
  cell: { alignItems: 'flex-end' },
}));
