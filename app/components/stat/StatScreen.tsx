import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTransientError, type ApiError } from '@/api/errors';
import type { StatisticQuery } from '@/api/useStatistic';
import { ExportButton, type ExportSource } from '@/export/ExportButton';
import { useFormat } from '@/format/FormatContext';
import { translateError } from '@/lang/translateError';
import { useIsLicenceActive } from '@/store/hooks';
import { Footnote } from '../Footnote';
import { MessageState, type MessageStateProps } from '../MessageState';
import { PosSelector } from '../PosSelector';
import { Screen, usePageStyle } from '../Screen';
import type { ScreenHeaderProps } from '../ScreenHeader';
import { Skeleton, type SkeletonBlock } from '../Skeleton';
import { TableList } from '../table/TableList';
import type { Table } from '../table/useTable';
import { useRefreshControl } from '../useRefreshControl';
import { useTimedToast } from '../useTimedToast';
import { FailureState } from './FailureState';
import { LicenceState } from './LicenceState';
import { SavedDataNotice } from './SavedDataNotice';

interface Props extends PropsWithChildren, Omit<ScreenHeaderProps, 'selector' | 'action'> {
  query: StatisticQuery<{ last_sync: string | null }>;
  /** Period and filters. They stay visible while loading and when the result is empty. */
  controls?: ReactNode;
  skeleton: readonly SkeletonBlock[];
  /** Set it when the response holds nothing to show. The title defaults to "No data for this selection". */
  emptyState?: false | (Partial<MessageStateProps> & Pick<MessageStateProps, 'icon'>);
  /** The screen's main table, which follows `children`. */
  table?: Table;
  /** The last line of the page. It defaults to the note on VAT. */
  footnote?: string;
  exportSource: ExportSource | undefined;
  hasPosSelector?: boolean;
}

type ViewState = 'licence' | 'failure' | 'loading' | 'empty' | 'content';

/** A timeout or a server error, as opposed to a refusal or a missing connection. */
function isServerFailure(error: ApiError | undefined): boolean {
  return error !== undefined && error.code !== 'NETWORK' && isTransientError(error);
}

function getViewState({ query: { data, error }, emptyState }: Props, isLicenceActive: boolean): ViewState {
  if (!isLicenceActive) return 'licence';
  if (data) return emptyState ? 'empty' : 'content';
  // After a server failure the skeleton stays, under the retry toast.
  return error && !isServerFailure(error) ? 'failure' : 'loading';
}

/** The layout of every statistic: header, shop selector, export, pull to refresh and all common states. */
export function StatScreen(props: Props): ReactElement {
  const { title, isPushed, query, controls, emptyState, table, exportSource, hasPosSelector = true } = props;
  const { t } = useTranslation();
  const { formatLastSync } = useFormat();
  const state = getViewState(props, useIsLicenceActive());
  const refreshControl = useRefreshControl(query.refetch);
  const [exportToast, setExportToast] = useTimedToast();

  const { data, error, isFetching } = query;
  const hasContent = state === 'content';
  const retry = { label: t('common.retry'), onPress: query.refetch };
  const retryToast =
    isServerFailure(error) && !isFetching ? { message: translateError(t, error), action: retry } : undefined;
  const toast = exportToast ?? retryToast;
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
    switch (state) {
      case 'licence':
        return <LicenceState />;
      case 'failure':
        return <FailureState query={query} />;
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
        contentContainerStyle={[pageStyle, !controls && styles.withoutControls]}
        refreshControl={refreshControl}
        footer={hasContent && <Footnote>{props.footnote ?? t('common.excludesVat')}</Footnote>}
      >
        <SavedDataNotice query={query} />
        {isLicensed && controls && <View style={styles.controls}>{controls}</View>}
        {renderBody()}
      </TableList>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The controls' touch targets are taller than their pills.
  controls: { marginBottom: -5 },
  withoutControls: { paddingTop: 5 },
});
