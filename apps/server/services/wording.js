import { createFormat, createI18n } from '@tachomira/locales';

/** The texts and formats of a document or mail. Its dates always name their year. */
export function wordingIn(locale, timeZone) {
    const { t, resolvedLanguage: language } = createI18n(locale);
    return { t, language, format: createFormat({ language, timeZone, t }) };
}

export async function wordingFor({ database }, { userId, company }) {
    const { locale } = await database
        .selectFrom('users')
        .select('locale')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
    return wordingIn(locale, company.timeZone);
}
