import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { OptionRow } from '@/components/OptionRow';
import type { TableModel } from '@/components/table/model';
import { useDevice } from '@/device/DeviceContext';
import type { DateRange } from '@/format/periods';
import { useAppDispatch, useSelectedShop } from '@/store/hooks';
import { buildCsv } from './buildCsv';
import { buildBaseName } from './fileNames';
import { saveExport } from './savedFiles';
import { useDecimalSeparator } from './useDecimalSeparator';

export interface ExportSource {
  tables: TableModel[];
  period: DateRange;
  /** The tables cover all allowed shops, whichever shop is selected. */
  isCompanyWide?: boolean;
}

interface Props {
  /** Undefined while there is nothing to export. */
  source: ExportSource | undefined;
  onError(message: string): void;
}

/** Saves a table as a CSV file and opens the share sheet. With several tables it asks which one. */
export function ExportButton({ source, onError }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sharing } = useDevice();
  const selectedShop = useSelectedShop();
  const decimalSeparator = useDecimalSeparator();
  const [isChoosing, setIsChoosing] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  async function exportTable(table: TableModel) {
    if (!source || isBusy) return;
    setIsBusy(true);
    const baseName = buildBaseName(table.id, source.isCompanyWide ? undefined : selectedShop, source.period);
    const text = buildCsv(table, decimalSeparator, t);
    await dispatch(saveExport({ screen: table.id, baseName, text })).then(
      (path) => sharing.shareFile(path).catch(() => onError(t('csv.shareFailed'))),
      () => onError(t('csv.saveFailed'))
    );
    // The choice closes last, because iOS cannot present the share sheet over a closing sheet.
    setIsChoosing(false);
    setIsBusy(false);
  }

  const [firstTable, ...otherTables] = source?.tables ?? [];
  return (
    <>
      <IconButton
        icon="export-variant"
        label={t('csv.export')}
        disabled={!firstTable || isBusy}
        onPress={() => (firstTable && otherTables.length === 0 ? exportTable(firstTable) : setIsChoosing(true))}
        style={styles.button}
      />
      <BottomSheet isVisible={isChoosing} title={t('csv.chooseTable')} onClose={() => setIsChoosing(false)}>
        {source?.tables.map((table) => (
          <OptionRow
            key={table.id}
            role="button"
            icon="file-delimited-outline"
            label={table.title}
            onPress={() => exportTable(table)}
          />
        ))}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -5 },
});
