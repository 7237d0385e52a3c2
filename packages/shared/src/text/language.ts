// The four languages, and text that exists in all of them.

export const LANGUAGES = ['zh-Hant', 'zh-Hans', 'en', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localized<T = string> = Readonly<Record<Language, T>>;

/** The first of the phone's preferred locales that the app speaks. */
export function languageFor(localeTags: readonly string[]): Language {
  const tag = localeTags.find(each => /^(zh|yue|ja|en)\b/i.test(each)) ?? 'en';
  if (/^ja/i.test(tag)) return 'ja';
  if (/^en/i.test(tag)) return 'en';
  return /^(?!.*Hans)(yue|.*-(Hant|TW|HK|MO)\b)/i.test(tag)
    ? 'zh-Hant'
    : 'zh-Hans';
}
