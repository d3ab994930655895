import { useTranslation } from 'react-i18next';
import { useUploads } from '../../lib/upload-queue';
import { Badge, ListRow, RowCard, useFormat } from '../design-system';
import { titleOf } from '../upload-queue/upload-row';

const BADGES = {
    sent: { tone: 'ok', icon: 'check' },
    waiting: { tone: 'soon', icon: 'clock' },
    refused: { tone: 'bad', icon: 'circle-alert' },
};

function stateOf(queued) {
    if (!queued) return 'sent';
    return queued.refusal ? 'refused' : 'waiting';
}

function CardRow({ upload }) {
    const { t } = useTranslation();
    const format = useFormat();
    const [queued] = useUploads(({ id }) => id === upload.id);
    const state = stateOf(queued);

    return (
        <ListRow
            icon="id-card"
            subtitle={format.time(upload.readAt)}
            title={titleOf(upload)}
            trailing={
                <Badge {...BADGES[state]}>{t(`reader.soFar.${state}`)}</Badge>
            }
        />
    );
}

/** Lets a manager with a pile of cards see which are done, the latest first. */
export function CardsRead({ uploads }) {
    const { t } = useTranslation();
    if (uploads.length === 0) return null;

    return (
        <RowCard title={t('reader.soFar.title')}>
            {uploads.map((upload) => (
                <CardRow key={upload.id} upload={upload} />
            ))}
        </RowCard>
    );
}
