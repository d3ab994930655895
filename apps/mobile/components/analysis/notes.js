import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import {
    ConfirmSheet,
    IconButton,
    SelectField,
    TextField,
} from '../design-system';
import { Remark } from '../infractions';

/** A reason that someone gave. Its author or a manager can delete it, through `deleteRoute`. */
export function Note({ note, title, deleteRoute, deleteMessage, timeZone }) {
    const { t } = useTranslation();
    const { user, isManager } = useMembership();
    const remove = useApiMutation(deleteRoute);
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
                title={title}
            />
            <ConfirmSheet
                confirmLabel={t('common.delete')}
                message={deleteMessage}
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

export function NoteFields({ label, reasons, nameOf, hint }) {
    const { t } = useTranslation();

    return (
        <>
            <SelectField
                autoFocus
                label={label}
                name="reason"
                options={reasons.map((value) => ({
                    value,
                    label: nameOf(value),
                }))}
            />
            <TextField
                hint={hint}
                label={t('analysis.gaps.details')}
                multiline
                name="text"
            />
        </>
    );
}
