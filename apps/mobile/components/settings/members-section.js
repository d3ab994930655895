import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { refreshSession, useMembership } from '../../lib/session';
import {
    Button,
    ConfirmSheet,
    ListRow,
    OptionList,
    RowCard,
    SearchableList,
    Text,
} from '../design-system';
import { Note } from './parts';
import { roleName } from './role-name';

const ROLES = ['manager', 'driver'];

function MemberSheet({ member, isSelf, onClose }) {
    const { t } = useTranslation();
    const [isRemoving, setIsRemoving] = useState(false);
    const params = { id: member.id };
    // A manager who steps down loses the managers' screens before those are refreshed.
    const update = useApiMutation(routes.updateMember, {
        onSuccess: () => isSelf && refreshSession(),
    });
    const remove = useApiMutation(routes.removeMember, { onSuccess: onClose });
    const form = useForm({
        schema: routes.updateMember.body,
        initialValues: { role: member.role },
        async onSubmit(body) {
            await update.mutateAsync({ params, body });
            onClose();
        },
    });

    return (
        <SheetForm
            form={form}
            eyebrow={roleName(member, t)}
            title={member.displayName}
            onClose={onClose}
        >
            <Text tone="muted">{member.email}</Text>
            <OptionList
                label={t('settings.members.role')}
                options={ROLES.map((role) => ({
                    value: role,
                    label: t(`settings.roles.${role}`),
                    description: t(`settings.members.rights.${role}`),
                }))}
                value={form.values.role}
                onChange={(role) => form.setFieldValue('role', role)}
            />
            {member.role === 'manager' && (
                <Text variant="caption">
                    {t('settings.members.codesReplaced')}
                </Text>
            )}
            {!isSelf && (
                <Button variant="danger" onPress={() => setIsRemoving(true)}>
                    {t('settings.members.remove')}
                </Button>
            )}
            <ConfirmSheet
                open={isRemoving}
                title={t('settings.members.removeQuestion', {
                    name: member.displayName,
                })}
                message={t('settings.members.removeMessage')}
                confirmLabel={t('settings.members.removeConfirm')}
                onConfirm={() => remove.mutateAsync({ params })}
                onClose={() => setIsRemoving(false)}
            />
        </SheetForm>
    );
}

export function MembersSection() {
    const { t } = useTranslation();
    const { user } = useMembership();
    const [open, setOpen] = useState(null);

    const renderRow = (member) => (
        <ListRow
            key={member.id}
            title={
                member.userId === user.id
                    ? t('settings.members.you', { name: member.displayName })
                    : member.displayName
            }
            subtitle={member.email}
            onPress={() => setOpen(member)}
        />
    );

    function renderRole(members, role) {
        const own = members.filter((member) => member.role === role);
        return (
            own.length > 0 && (
                <RowCard key={role} title={t(`settings.people.${role}`)}>
                    {own.map(renderRow)}
                </RowCard>
            )
        );
    }

    return (
        <>
            <SearchableList route={routes.listMembers}>
                {(members) => ROLES.map((role) => renderRole(members, role))}
            </SearchableList>
            <Note>{t('settings.members.note')}</Note>
            {open && (
                <MemberSheet
                    member={open}
                    isSelf={open.userId === user.id}
                    onClose={() => setOpen(null)}
                />
            )}
        </>
    );
}
