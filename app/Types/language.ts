export const LANGUAGES = ['ja', 'en', 'zh', 'ko', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];
