import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import {
    CardList,
    EmptyState,
    ListRow,
    QueryState,
    Text,
    joinLines,
} from '../design-system';
import { iconOf, periodOf, wrappingName } from './describe-file';
import { useCompanyFormat } from './use-company-format';

function DeletionRow({ deletion }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { subjectName, deleterName, infractionsRemoved } = deletion;
    const fileName = wrappingName(deletion.fileName);
    const details = joinLines(
        subjectName && fileName,
        periodOf(deletion, format),
        t(
            deleterName
                ? 'files.deletions.by'
                : 'files.deletions.byFormerMember',
            {
                name: deleterName,
                time: format.dateTime(deletion.deletedAt),
            },
        ),
    );

    return (
        <ListRow
            icon={iconOf(deletion)}
            title={subjectName || fileName}
            subtitle={
                <>
                    {details}
                    {infractionsRemoved > 0 && (
                        <Text variant="caption" tone="bad">
                            {'\n'}
                            {t('files.deletions.infractions', {
                                count: infractionsRemoved,
                            })}
                        </Text>
                    )}
                </>
            }
        />
    );
}

export function DeletionLog() {
    const { t } = useTranslation();
    const deletions = useApiList(routes.listFileDeletions);

    return (
        <QueryState query={deletions}>
            {() => (
                <CardList
                    query={deletions}
                    items={deletions.items}
                    renderItem={(deletion) => (
                        <DeletionRow deletion={deletion} />
                    )}
                    empty={
                        <EmptyState
                            icon="trash-2"
                            tone="neutral"
                            title={t('files.deletions.none')}
                        />
                    }
                    // No row takes the focus, so the keyboard scrolls the list itself.
                    tabIndex={0}
                />
            )}
        </QueryState>
    );
}

/** Stands beside the log, whose rows have no detail. */
export function AboutDeletions() {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="archive"
            tone="neutral"
            title={t('files.deletions.final')}
            message={`${t('files.delete.duty')} ${t('files.deletions.remedy')}`}
        />
    );
}
