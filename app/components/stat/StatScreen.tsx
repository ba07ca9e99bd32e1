import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError } from '@/api/errors';
import type { StatisticQuery } from '@/api/useStatistic';
import { ExportButton, type ExportSource } from '@/export/ExportButton';
import { useFormat } from '@/format/FormatContext';
import { translateError } from '@/lang/translateError';
import { useIsLicenceActive } from '@/store/hooks';
import { Footnote } from '../Footnote';
import { MessageState, type MessageStateProps } from '../MessageState';
import { Notice } from '../Notice';
import { PosSelector } from '../PosSelector';
import { Screen, usePageStyle } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { Skeleton, type SkeletonBlock } from '../Skeleton';
import { TableList } from '../table/TableList';
import type { Table } from '../table/useTable';
import { useRefreshControl } from '../useRefreshControl';
import { useTimedToast } from '../useTimedToast';
import { LicenceState } from './LicenceState';

interface Props extends PropsWithChildren, Omit<ScreenHeaderProps, 'selector' | 'action'> {
  query: StatisticQuery<{ last_sync: string | null }>;
  /** Period and filters. They stay visible while loading and when the result is empty. */
  controls?: ReactNode;
  skeleton: readonly SkeletonBlock[];
  /** Set it when the response holds nothing to show. The title defaults to "No data for this selection". */
  emptyState?: false | (Partial<MessageStateProps> & Pick<MessageStateProps, 'icon'>);
  /** The screen's main table, which follows `children`. */
  table?: Table;
  /** Follows the table. */
  footer?: ReactNode;
  /** The last line of the page. It defaults to the note on VAT. */
  footnote?: string;
  exportSource: ExportSource | undefined;
  hasPosSelector?: boolean;
}

type ViewState = 'licence' | 'refused' | 'offline' | 'rejected' | 'loading' | 'empty' | 'content';

function getViewState({ query: { data, error }, emptyState }: Props, isLicenceActive: boolean): ViewState {
  if (!isLicenceActive) return 'licence';
  if (error?.code === 'FORBIDDEN') return 'refused';
  if (data) return emptyState ? 'empty' : 'content';
  if (error?.code === 'NETWORK') return 'offline';
  return error && !isTransientError(error) ? 'rejected' : 'loading';
}

/** The layout of every statistic: header, shop selector, export, pull to refresh and all common states. */
export function StatScreen(props: Props): ReactElement {
  const { title, isPushed, query, controls, emptyState, table, exportSource, hasPosSelector = true } = props;
  const { t } = useTranslation();
  const { formatInstant, formatLastSync } = useFormat();
  const state = getViewState(props, useIsLicenceActive());
  const refreshControl = useRefreshControl(query.refetch);
  const [exportToast, setExportToast] = useTimedToast();

  const { data, error, fetchedAt, isFetching } = query;
  const isOffline = error?.code === 'NETWORK';
  const hasContent = state === 'content';
  const retry = { label: t('common.retry'), onPress: query.refetch };
  const isRetryable = error && !isOffline && !isFetching && ['loading', 'empty', 'content'].includes(state);
  const toast = exportToast ?? (isRetryable ? { message: translateError(t, error), action: retry } : undefined);
  const pageStyle = usePageStyle(toast !== undefined);

  const syncLabel = data?.last_sync ? formatLastSync(data.last_sync) : undefined;
  // The blank line keeps the page from jumping when the sync time arrives.
  const subtitle = props.subtitle ?? (isPushed ? undefined : (syncLabel ?? ' '));
  const isLicensed = state !== 'licence';
  const selector = isLicensed && hasPosSelector && <PosSelector />;
  const exportButton = isLicensed && (
    <ExportButton source={hasContent ? exportSource : undefined} onError={(message) => setExportToast({ message })} />
  );

  function renderBody(): ReactNode {
    const action = { ...retry, isBusy: isFetching };
    switch (state) {
      case 'licence':
        return <LicenceState />;
      case 'refused':
        return (
          <MessageState
            icon="lock-outline"
            title={t('states.refusedTitle')}
            message={t('states.refused')}
            action={action}
          />
        );
      case 'offline':
        return (
          <MessageState
            icon="cloud-off-outline"
            title={t('states.offlineTitle')}
            message={t('states.offline')}
            action={action}
          />
        );
      case 'rejected':
        return <MessageState icon="alert-circle-outline" title={translateError(t, error)} action={action} />;
      case 'loading':
        return <Skeleton blocks={props.skeleton} />;
      case 'empty':
        return emptyState && <MessageState title={t('states.emptyTitle')} {...emptyState} />;
      case 'content':
        return props.children;
    }
  }

  return (
    <Screen header={{ title, subtitle, isPushed, selector, action: exportButton }} toast={toast}>
      <TableList
        table={hasContent ? table : undefined}
        contentContainerStyle={pageStyle}
        refreshControl={refreshControl}
        footer={
          hasContent && (
            <>
              {props.footer}
              <Footnote>{props.footnote ?? t('common.excludesVat')}</Footnote>
            </>
          )
        }
      >
        {error && data && fetchedAt !== undefined && (
          <Notice
            tone="warning"
            icon={isOffline ? 'cloud-off-outline' : 'history'}
            message={t(isOffline ? 'states.offlineSaved' : 'states.outdatedSaved', { time: formatInstant(fetchedAt) })}
            action={isOffline ? retry : undefined}
          />
        )}
        {isLicensed && controls && <View style={styles.controls}>{controls}</View>}
        {renderBody()}
      </TableList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets are taller than their pills.
  controls: { marginBottom: -5 },
});
