import { useState } from 'react';
import { useApiMutation } from '../../lib/api';
import { useForm } from '../../lib/form';

/** A form for a comment or a note, which opens inside a sheet and closes once it is saved. */
export function useRemarkForm(route, id, initialValues) {
    const [isOpen, setIsOpen] = useState(false);
    const save = useApiMutation(route);
    const form = useForm({
        schema: route.body,
        initialValues,
        async onSubmit(body) {
            await save.mutateAsync({ params: { id }, body });
            close();
        },
    });

    function close() {
        setIsOpen(false);
        form.resetForm();
    }

    return { form, isOpen, open: () => setIsOpen(true), close };
}
