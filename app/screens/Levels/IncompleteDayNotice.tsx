import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Notice } from '@/components/Notice';
import { CoverageNotice } from '@/components/stat/CoverageNotice';
import { useFormat } from '@/format/FormatContext';
import { useToday } from '@/store/hooks';

/** Sales by level have no hours, so a period that ends today has no same-hour comparison. */
export function IncompleteDayNotice({ data }: { data: Schemas['LevelsResponse'] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (!data.is_today_incomplete) return null;

  // A result that was cached on an earlier day is named by its own date.
  if (data.business_date !== today) {
    const date = formatDate(data.business_date, 'weekdayDayMonth');
    return <Notice icon="clock-outline" message={t('levels.dateIncomplete', { date })} />;
  }
  return (
    <>
      <CoverageNotice data={data} />
      <Notice icon="clock-outline" message={t('levels.todayIncomplete')} />
    </>
  );
}
