import { useState } from 'react';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { ListRow, TextField } from '../design-system';

function EditSheet({ route, name, label, title, value, onClose }) {
    const save = useApiMutation(route);
    const form = useForm({
        schema: route.body,
        initialValues: { [name]: value },
        async onSubmit(body) {
            await save.mutateAsync({ body });
            onClose();
        },
    });

    return (
        <SheetForm form={form} title={title} onClose={onClose}>
            <TextField name={name} label={label} autoCapitalize="words" />
        </SheetForm>
    );
}

/** A row that shows a name, and changes it through the field `name` of `route`. */
export function TextSetting({ icon, ...setting }) {
    const [isEditing, setIsEditing] = useState(false);

    return (
        <>
            <ListRow
                icon={icon}
                title={setting.label}
                subtitle={setting.value}
                onPress={() => setIsEditing(true)}
            />
            {isEditing && (
                <EditSheet {...setting} onClose={() => setIsEditing(false)} />
            )}
        </>
    );
}
