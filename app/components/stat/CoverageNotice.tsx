import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Notice } from '../Notice';

/** Says that today's figures lack a shop. It renders nothing when every open shop has reported. */
export function CoverageNotice({ coverage }: { coverage: Schemas['Coverage'] | null }): ReactElement | null {
  const { t } = useTranslation();
  if (!coverage || coverage.reported_shop_count >= coverage.expected_shop_count) return null;
  const message = t('common.shopsReported', {
    reported: coverage.reported_shop_count,
    count: coverage.expected_shop_count,
  });
  return <Notice tone="warning" icon="store-alert-outline" message={message} />;
}
