import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { SheetForm, useForm } from '../../lib/form';
import { Button, Text, TextField } from '../design-system';

function AcknowledgeSheet({ statementId, onClose }) {
    const { t } = useTranslation();
    const acknowledge = useApiMutation(routes.acknowledgeStatement);
    const form = useForm({
        schema: routes.acknowledgeStatement.body,
        initialValues: { comment: '' },
        async onSubmit(body) {
            await acknowledge.mutateAsync({
                params: { id: statementId },
                body,
            });
            onClose();
        },
    });

    return (
        <SheetForm
            form={form}
            onClose={onClose}
            submitLabel={t('statements.acknowledge.submit')}
            title={t('statements.acknowledge.title')}
        >
            <Text>{t('statements.declaration')}</Text>
            <TextField
                hint={t('statements.acknowledge.hint')}
                label={t('statements.acknowledge.comment')}
                multiline
                name="comment"
            />
        </SheetForm>
    );
}

export function Acknowledge({ statementId }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <Button icon="signature" onPress={() => setIsOpen(true)} size="lg">
                {t('statements.acknowledge.action')}
            </Button>
            {isOpen && (
                <AcknowledgeSheet
                    onClose={() => setIsOpen(false)}
                    statementId={statementId}
                />
            )}
        </>
    );
}
