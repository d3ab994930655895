import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, Card, EmptyState, Text } from '../design-system';
import { shortName } from '../files/describe-file';
import { useRefusalText } from './use-refusal-text';

const LOOKS = {
    duplicate: { icon: 'check-check', tone: 'brand' },
    waiting: { icon: 'clock', tone: 'soon' },
    refused: { icon: 'circle-alert', tone: 'bad' },
};

const MESSAGES = {
    duplicate: 'files.upload.duplicateText',
    waiting: 'reader.queue.note',
};

function titleKey({ result, code, file }) {
    if (result !== 'refused') return `files.upload.${result}`;
    if (code === 'card_mismatch') return 'files.upload.notAllowed';
    return file ? 'files.unreadable' : 'files.upload.notUploaded';
}

/** What became of a single file that did not lead on to its Analysis. */
export function UploadOutcome({ name, outcome }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const refusalText = useRefusalText();
    const { result, file } = outcome;
    const code = outcome.code ?? file?.error;

    return (
        <Card className="grow" role="alert">
            <EmptyState
                {...LOOKS[code ? 'refused' : result]}
                title={t(titleKey(outcome))}
                message={code ? refusalText(code) : t(MESSAGES[result])}
            >
                {name && (
                    <Text variant="mono" className="mb-2 text-center">
                        {shortName(name)}
                    </Text>
                )}
                {file && (
                    <Button
                        variant="secondary"
                        onPress={() =>
                            open('File', { fileId: file.id }, { replace: true })
                        }
                    >
                        {t('files.upload.showFile')}
                    </Button>
                )}
            </EmptyState>
        </Card>
    );
}
