import { describeDeadline } from '@tachomira/locales';
import { wordingIn } from '../wording.js';

/** One person's reminder mail for a day, in their language, with a section for each company. */
export function writeDigest({ publicUrl }, user, sections) {
    const { t, format } = wordingIn(user.locale);

    const lists = sections.map(({ company, deadlines }) => ({
        title: company.name,
        lines: deadlines.flatMap((deadline) => {
            const text = describeDeadline(deadline, { t, format });
            return deadline.names.map((name) =>
                t('mail.digest.line', { name, text }),
            );
        }),
    }));

    return {
        to: user.email,
        subject: t('mail.digest.subject', {
            count: lists.flatMap(({ lines }) => lines).length,
        }),
        text: [
            t('mail.digest.greeting', { name: user.displayName }),
            ...lists.map(({ title, lines }) => [title, ...lines].join('\n')),
            t('mail.digest.open', { url: publicUrl }),
            t('mail.digest.footer'),
        ].join('\n\n'),
    };
}
