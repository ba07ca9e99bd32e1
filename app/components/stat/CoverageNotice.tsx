import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useToday } from '@/store/hooks';
import { Notice } from '../Notice';

interface Props {
  data: { business_date: string; coverage: Schemas['Coverage'] | null };
}

/** Says that today's figures lack a shop. A result that was cached on an earlier day says nothing about today. */
export function CoverageNotice({ data: { business_date, coverage } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  if (business_date !== today) return null;
  if (!coverage || coverage.reported_shop_count >= coverage.expected_shop_count) return null;
  const message = t('common.shopsReported', {
    reported: coverage.reported_shop_count,
    count: coverage.expected_shop_count,
  });
  return <Notice tone="warning" icon="store-alert-outline" message={message} />;
}
