import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { Banner, Button, StatRow, StatTile, useFormat } from '../design-system';
import { AssignAll } from '../files/assign-all';
import { isUnassigned } from '../files/describe-file';
import { TidyUp } from '../files/tidy-up';
import { useUnassignedCount } from '../files/use-files';
import { useBulkRun } from './bulk-runs';
import { FailedFiles } from './failed-files';
import { UploadOutcome } from './upload-outcome';

const ALL_WAITING = { result: 'waiting' };
const NOTHING_FOUND = { result: 'refused', code: 'no_tachograph_files' };

/** Tiles go in pairs, so that a phone shows two by two and not three and one. */
function TilePair({ counts }) {
    const { t } = useTranslation();
    const format = useFormat();

    return (
        <View className="min-w-64 flex-1">
            <StatRow>
                {Object.entries(counts).map(([name, count]) => (
                    <StatTile
                        key={name}
                        label={t(`files.upload.summary.${name}`)}
                        value={format.number(count)}
                        tone={name === 'refused' ? 'bad' : 'brand'}
                        muted={count === 0}
                    />
                ))}
            </StatRow>
        </View>
    );
}

function Headline({ unsent, skipped, waiting, untrusted, hasFailures }) {
    const { t } = useTranslation();
    const notes = Object.entries({ unsent, untrusted, skipped })
        .filter(([, count]) => count > 0)
        .map(([name, count]) => t(`files.upload.summary.${name}`, { count }));
    const isComplete = unsent + waiting === 0;

    return (
        <View role="alert">
            <Banner
                tone={
                    isComplete && !hasFailures && untrusted === 0
                        ? 'ok'
                        : 'soon'
                }
                title={t(
                    `files.upload.summary.${isComplete ? 'finished' : 'stopped'}`,
                )}
            >
                {notes.join(' ')}
            </Banner>
        </View>
    );
}

export function BulkSummary() {
    const { t } = useTranslation();
    const { total = 0, outcomes = [] } = useBulkRun() ?? {};
    const open = useOpenScreen();
    const { isManager } = useMembership();
    const next = isManager ? 'Fleet' : 'Files';
    const toAssign = useUnassignedCount();
    const [isAssigned, setIsAssigned] = useState(false);

    const having = (wanted) =>
        outcomes.filter(({ result }) => result === wanted);
    const added = having('added');
    const refused = having('refused');
    const skipped = having('skipped').length;
    const waiting = having('waiting').length;
    const unassigned = isAssigned
        ? 0
        : new Set(
              outcomes
                  .filter(({ file }) => file && isUnassigned(file))
                  .map(({ file }) => file.id),
          ).size;

    if (skipped === total) return <UploadOutcome outcome={NOTHING_FOUND} />;
    if (skipped + waiting === total)
        return <UploadOutcome outcome={ALL_WAITING} />;
    if (total === 1 && refused.length === 1)
        return <UploadOutcome name={refused[0].name} outcome={refused[0]} />;

    return (
        <>
            <Headline
                unsent={total - outcomes.length}
                waiting={waiting}
                untrusted={
                    added.filter(({ file }) => file.signature !== 'valid')
                        .length
                }
                skipped={skipped}
                hasFailures={refused.length > 0}
            />
            <View className="flex-row flex-wrap gap-2">
                <TilePair
                    counts={{
                        added: added.length,
                        duplicate: having('duplicate').length,
                    }}
                />
                <TilePair counts={{ unassigned, refused: refused.length }} />
            </View>
            <AssignAll count={toAssign} onDone={() => setIsAssigned(true)} />
            {toAssign === 0 && refused.length + skipped < total && (
                <>
                    {isManager && <TidyUp />}
                    <Button icon="arrow-right" onPress={() => open(next)}>
                        {t(`files.upload.open${next}`)}
                    </Button>
                </>
            )}
            <FailedFiles outcomes={refused} />
        </>
    );
}
