import { createDateFormat } from '@/format/dates';
import { createNumberFormat } from '@/format/numbers';
import { createI18n } from '@/lang/createI18n';

/** The translation function and the formats, in English, for tests of pure functions. */
export const { t } = createI18n('en');
export const format = { ...createNumberFormat('en', 'EUR'), ...createDateFormat('en', 'Europe/Rome') };
