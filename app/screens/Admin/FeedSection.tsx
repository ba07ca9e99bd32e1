import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ListCard } from '@/components/ListCard';
import { MenuRow } from '@/components/MenuRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/format/FormatContext';
import { FeedKeySheet } from './FeedKeySheet';
import { getImportStatus, IMPORT_STYLES, ImportSheet } from './ImportSheet';

export function FeedSection({ company }: { company: Schemas['AdminCompany'] }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatLastSync, formatNumber, formatShortInstant } = useFormat();
  const [isReplacingKey, setIsReplacingKey] = useState(false);
  const [selectedImportId, setSelectedImportId] = useState<string>();
  const selectedImport = company.recent_imports.find(({ id }) => id === selectedImportId);
  const activeShops = company.shops.filter((shop) => !shop.archived_on);
  const keyCreatedAt = company.feed_key_created_at;

  function describeImport({ received_at, status, row_count, errors }: Schemas['FeedImportResponse']): string {
    const time = formatShortInstant(received_at);
    if (status === 'pending') return time;
    return status === 'failed'
      ? `${time} · ${t('admin.feed.errorCount', { count: errors.length })}`
      : `${time} · ${t('admin.feed.rowCount', { count: row_count, rows: formatNumber(row_count) })}`;
  }

  return (
    <>
      <ListCard>
        <MenuRow
          icon={company.has_feed_key ? 'key' : 'key-remove'}
          tone={company.has_feed_key ? 'positive' : 'warning'}
          title={t(company.has_feed_key ? 'admin.feed.keyActive' : 'admin.feed.keyMissing')}
          caption={keyCreatedAt ? t('admin.feed.keyCreated', { time: formatInstant(keyCreatedAt) }) : undefined}
        />
        <MenuRow icon="key-change" title={t('admin.feed.replaceKey')} onPress={() => setIsReplacingKey(true)} />
      </ListCard>

      <SectionHeader title={t('admin.feed.imports')} />
      <ListCard>
        {company.recent_imports.length === 0 && (
          <MenuRow icon="database-sync" title={t('admin.feed.noImports')} caption={t('admin.feed.noImportsHint')} />
        )}
        {company.recent_imports.map((feedImport) => (
          <MenuRow
            key={feedImport.id}
            {...IMPORT_STYLES[getImportStatus(feedImport)]}
            title={t(`admin.feed.statuses.${getImportStatus(feedImport)}`)}
            caption={describeImport(feedImport)}
            onPress={() => setSelectedImportId(feedImport.id)}
          />
        ))}
      </ListCard>

      {activeShops.length > 0 && (
        <>
          <SectionHeader title={t('admin.feed.lastSyncs')} />
          <ListCard>
            {activeShops.map((shop) => (
              <MenuRow key={shop.id} icon="store" title={shop.name} caption={formatLastSync(shop.last_sync)} />
            ))}
          </ListCard>
        </>
      )}

      {isReplacingKey && <FeedKeySheet onClose={() => setIsReplacingKey(false)} />}
      {selectedImport && <ImportSheet feedImport={selectedImport} onClose={() => setSelectedImportId(undefined)} />}
    </>
  );
}
