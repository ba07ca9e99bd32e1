import type { TFunction } from 'i18next';
import { string, type StringSchema } from 'yup';

/** The server's limits. A test compares them with its OpenAPI file. */
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;
export const MAX_SHOP_NAME_LENGTH = 100;
export const MAX_SHOP_CODE_LENGTH = 50;

export function buildEmailRule(t: TFunction): StringSchema<string> {
  return string().trim().required(t('auth.emailRequired')).email(t('auth.emailInvalid'));
}

export function buildNewPasswordRule(t: TFunction): StringSchema<string> {
  return string()
    .defined()
    .test(
      'length',
      t('auth.passwordRule', { count: MIN_PASSWORD_LENGTH }),
      (value) => [...value].length >= MIN_PASSWORD_LENGTH
    )
    .test('size', t('auth.passwordTooLong'), (value) => new TextEncoder().encode(value).length <= MAX_PASSWORD_BYTES);
}
