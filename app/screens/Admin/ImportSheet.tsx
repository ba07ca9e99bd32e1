import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { BottomSheet } from '@/components/BottomSheet';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/format/FormatContext';

type FeedImport = Schemas['FeedImportResponse'];

export const IMPORT_STYLES = {
  pending: { icon: 'progress-clock', tone: 'warning' },
  succeeded: { icon: 'check-circle', tone: 'positive' },
  validated: { icon: 'file-check', tone: 'positive' },
  failed: { icon: 'alert-circle', tone: 'negative' },
} as const;

export function getImportStatus({ status, dry_run }: FeedImport): keyof typeof IMPORT_STYLES {
  return status === 'succeeded' && dry_run ? 'validated' : status;
}

const joinParts = (parts: (string | false | null)[]) => parts.filter(Boolean).join(' · ');

/** The errors are shown in the server's own words, because they are addressed to the supplier's technician. */
export function ImportSheet({ feedImport, onClose }: { feedImport: FeedImport; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatNumber } = useFormat();
  const { status, errors, datasets } = feedImport;
  return (
    <BottomSheet
      isVisible
      title={t(`admin.feed.statuses.${getImportStatus(feedImport)}`)}
      subtitle={t('admin.feed.received', { time: formatInstant(feedImport.received_at) })}
      onClose={onClose}
    >
      {status !== 'succeeded' && (
        <Text color="secondaryText">
          {t(status === 'failed' ? 'admin.feed.rejectedMessage' : 'admin.feed.pendingMessage')}
        </Text>
      )}
      <ListCard>
        {errors.map(({ dataset, line, column, message }, index) => (
          <MenuRow
            key={index}
            {...IMPORT_STYLES.failed}
            title={joinParts([
              dataset ?? t('admin.feed.upload'),
              line !== null && t('admin.feed.line', { line }),
              column,
            ])}
            caption={message}
          />
        ))}
        {status === 'succeeded' &&
          datasets.map(({ dataset, row_count, skipped_partition_count: skippedCount, ignored_columns: columns }) => (
            <MenuRow
              key={dataset}
              icon="table"
              title={dataset}
              caption={joinParts([
                t('admin.feed.rowCount', { count: row_count, rows: formatNumber(row_count) }),
                skippedCount > 0 && t('admin.feed.skipped', { count: skippedCount }),
                columns.length > 0 && t('admin.feed.ignoredColumns', { columns: columns.join(', ') }),
              ])}
            />
          ))}
      </ListCard>
    </BottomSheet>
  );
}
