import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { ConfirmSheet, IconButton } from '../design-system';
import { Remark } from '../infractions';

export function GapNote({ note, timeZone }) {
    const { t } = useTranslation();
    const { user, isManager } = useMembership();
    const remove = useApiMutation(routes.deleteGapNote);
    const [isAsking, setIsAsking] = useState(false);
    const canDelete = isManager || note.authorId === user.id;

    return (
        <>
            <Remark
                action={
                    canDelete && (
                        <IconButton
                            className="-mr-2"
                            icon="trash-2"
                            label={t('analysis.gaps.deleteNote')}
                            onPress={() => setIsAsking(true)}
                            variant="ghost"
                        />
                    )
                }
                remark={note}
                timeZone={timeZone}
                title={t(`analysis.gaps.reasons.${note.reason}`)}
            />
            <ConfirmSheet
                confirmLabel={t('common.delete')}
                message={t('analysis.gaps.deleteMessage')}
                onClose={() => setIsAsking(false)}
                onConfirm={() =>
                    remove.mutateAsync({ params: { id: note.id } })
                }
                open={isAsking}
                title={t('analysis.gaps.deleteTitle')}
            />
        </>
    );
}
