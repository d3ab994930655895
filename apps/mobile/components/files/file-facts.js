import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { FactRow, RowCard } from '../design-system';
import { ReassignFile } from './assign-file';
import { CorrectDownload } from './correct-download';
import { periodOf } from './describe-file';
import { useCompanyFormat } from './use-company-format';

const CODES = new Set(['cardNumber', 'vin']);

/** `facts` are values by name; those that the file lacks are left out. */
function FactCard({ title, facts, actions }) {
    const { t } = useTranslation();
    const known = Object.entries(facts).filter(([, value]) => value);
    if (known.length === 0) return null;

    return (
        <RowCard title={title}>
            {known.map(([name, value]) => (
                <FactRow
                    key={name}
                    label={t(`files.facts.${name}`)}
                    value={value}
                    isCode={CODES.has(name)}
                    action={actions[name]}
                />
            ))}
        </RowCard>
    );
}

export function FileFacts({ file }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { isManager } = useMembership();
    const isParsed = file.status === 'parsed';
    const actions =
        isManager && isParsed
            ? {
                  owner: <ReassignFile file={file} />,
                  downloadedAt: file.newestRecordAt && (
                      <CorrectDownload file={file} />
                  ),
              }
            : {};

    return (
        <>
            <FactCard
                title={t('files.facts.contents')}
                facts={{
                    holder: file.holderName,
                    cardNumber: file.cardNumber,
                    issuingState:
                        file.issuingState && format.country(file.issuingState),
                    cardExpiry:
                        file.cardExpiry && format.fullDate(file.cardExpiry),
                    plate: file.plate,
                    vin: file.vin,
                    cards: file.cards
                        .map((card) => card.holderName || card.cardNumber)
                        .join(', '),
                    period:
                        isParsed &&
                        (periodOf(file, format) || t('files.noDays')),
                    downloadedAt:
                        file.downloadedAt && format.fullDate(file.downloadedAt),
                }}
                actions={actions}
            />
            <FactCard
                title={t('files.file')}
                actions={actions}
                facts={{
                    owner: file.driverName || file.vehiclePlate,
                    source: t(`files.source.${file.source}`),
                    uploadedAt: format.dateTime(file.uploadedAt),
                    uploader: file.uploaderName,
                    name: file.name,
                    generation:
                        file.generation &&
                        t(`files.generation.${file.generation}`),
                    size: format.fileSize(file.sizeBytes),
                }}
            />
        </>
    );
}
