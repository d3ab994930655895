import { useTranslation } from 'react-i18next';
import { errorMessage } from '../../lib/api';
import { Banner } from '../design-system';
import { useCompanyFormat } from './use-company-format';

const SIGNATURES = {
    valid: { tone: 'ok', icon: 'shield-check' },
    invalid: { tone: 'bad', icon: 'shield-alert' },
    unverifiable: { tone: 'soon', icon: 'shield-alert' },
};

function SignatureVerdict({
    file: { signature, signatureCause, failedBlocks },
}) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const days = failedBlocks
        .filter(({ date }) => date)
        .map(({ date }) => format.date(date))
        .join(', ');
    const sentences = [
        signatureCause && t(`errors.signatureCauses.${signatureCause}`),
        t(`files.signature.${signature}.text`),
        days && t('files.signature.failedDays', { days }),
    ];

    return (
        <Banner
            {...SIGNATURES[signature]}
            title={t(`files.signature.${signature}.title`)}
        >
            {sentences.filter(Boolean).join(' ')}
        </Banner>
    );
}

/** Whether the file could be read, whether it is genuine, and what is wrong with it. */
export function FileVerdict({ file }) {
    const { t } = useTranslation();

    if (file.status === 'failed') {
        return (
            <Banner tone="bad" title={t('files.unreadable')}>
                {errorMessage({ code: file.error }, t)}
            </Banner>
        );
    }
    if (file.status !== 'parsed') {
        return <Banner icon="clock">{t('files.processing')}</Banner>;
    }
    return (
        <>
            <SignatureVerdict file={file} />
            {file.warnings.map((code) => (
                <Banner key={code} tone="soon">
                    {t(`errors.warnings.${code}`)}
                </Banner>
            ))}
        </>
    );
}
