import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DecimalValue } from '@/api/types';
import { useFormat } from '@/format/FormatContext';
import type { DateRange } from '@/format/periods';
import { DeltaBadge, type DeltaKind } from '../DeltaBadge';
import { Notice } from '../Notice';

interface Props {
  /** The name of the compared figure, such as "Revenue". */
  measure: string;
  period: DateRange;
  cutoffHour: number;
  delta: DecimalValue;
  deltaKind?: DeltaKind;
}

/** The same-hour comparison of a period that ends today. */
export function IntradayNotice({ measure, period, cutoffHour, delta, deltaKind }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHour } = useFormat();
  const values = { measure, time: formatHour(cutoffHour), weekday: formatDate(period.to, 'weekday') };
  return (
    <Notice
      icon="clock-outline"
      message={t(period.from === period.to ? 'common.sameHour' : 'common.sameHourOnWeekday', values)}
      accessory={<DeltaBadge value={delta} kind={deltaKind} />}
      testID="intraday-comparison"
    />
  );
}
