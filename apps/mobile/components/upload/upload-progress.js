import { useTranslation } from 'react-i18next';
import {
    Card,
    EmptyState,
    Icon,
    ProgressBar,
    Spinner,
    Text,
    useFormat,
} from '../design-system';
import { shortName } from '../files/describe-file';
import { useBulkRun } from './bulk-runs';

export function SingleProgress({ name }) {
    const { t } = useTranslation();

    return (
        <Card className="grow" role="status">
            <EmptyState
                icon="upload"
                title={t('files.upload.sending')}
                message={shortName(name)}
            >
                <Spinner />
            </EmptyState>
        </Card>
    );
}

export function BulkProgress() {
    const { t } = useTranslation();
    const format = useFormat();
    const { done = 0, total = 0 } = useBulkRun() ?? {};

    return (
        <Card className="grow items-center justify-center">
            <Icon name="upload" size={48} color="brand" />
            <Text variant="display" className="text-center">
                {t('files.upload.progress', {
                    done: format.number(done),
                    total: format.number(total),
                })}
            </Text>
            <Text role="alert" variant="caption" className="text-center">
                {t('files.upload.keepOpen')}
            </Text>
            <ProgressBar
                className="mx-2 mt-2"
                label={t('files.upload.sending')}
                value={done / total}
            />
        </Card>
    );
}
