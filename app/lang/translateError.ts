import type { TFunction } from 'i18next';
import { getErrorCode } from '@/api/errors';
import { errors } from './en/errors';

/** Returns the message for an API error's code; the server's own `message` is never shown. */
export function translateError(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  return t(`errors.${code in errors ? (code as keyof typeof errors) : 'UNKNOWN'}`);
}
