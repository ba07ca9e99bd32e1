export const LANGUAGES = ['en', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', it: 'Italiano' };

/** Returns the first supported language of the phone's `languageTags`, or English. */
export function findLanguage(languageTags: string[]): Language {
  const [language = 'en'] = languageTags.flatMap((tag) => LANGUAGES.filter((code) => tag.split('-')[0] === code));
  return language;
}
