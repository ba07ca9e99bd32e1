import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '@/lang/translateError';
import { Notice } from '../Notice';

/** The message for a failed request. It renders nothing without an `error`. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="negative" icon="alert-circle-outline" message={translateError(t, error)} /> : null;
}
