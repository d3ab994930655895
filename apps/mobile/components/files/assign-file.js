import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage, useApiMutation } from '../../lib/api';
import { useMembership } from '../../lib/session';
import {
    Banner,
    Button,
    ButtonRow,
    Card,
    IconButton,
    ListRow,
    RowCard,
    Sheet,
    Spinner,
    Text,
    toast,
} from '../design-system';
import { iconOf, isUnassigned, subjectOf } from './describe-file';
import { OwnerPicker } from './owner-picker';

/** `choose` opens `sheet`, in which the file's driver or vehicle is picked. */
function useAssignment(file) {
    const { id, kind } = file;
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const { mutate, isPending, error, reset } = useApiMutation(
        routes.assignFile,
        {
            onSuccess(assigned) {
                setIsChoosing(false);
                toast(t('files.assign.done', { name: subjectOf(assigned) }));
            },
        },
    );
    const failure = error && (
        <Banner tone="bad">{errorMessage(error, t)}</Banner>
    );

    function assign(body) {
        if (!isPending) mutate({ params: { id }, body });
    }

    function showSheet(isOpen) {
        if (error) reset();
        setIsChoosing(isOpen);
    }

    const create = () => assign({ create: true });

    return {
        isPending,
        failure: !isChoosing && failure,
        create,
        choose: () => showSheet(true),
        sheet: (
            <Sheet
                open={isChoosing}
                onClose={() => showSheet(false)}
                title={t(`files.assign.${kind}.choose`)}
                footer={isPending ? <Spinner /> : failure}
            >
                {!isUnassigned(file) && (
                    <RowCard>
                        <ListRow
                            icon={iconOf(file)}
                            title={t(`files.assign.${kind}.match`)}
                            subtitle={t(`files.assign.${kind}.matchHint`)}
                            onPress={create}
                        />
                    </RowCard>
                )}
                <OwnerPicker file={file} onChoose={assign} />
            </Sheet>
        ),
    };
}

/** While a file counts for nobody, says so and lets a manager change that. */
export function AssignFile({ file }) {
    const { t } = useTranslation();
    const { isManager } = useMembership();
    const { create, choose, isPending, failure, sheet } = useAssignment(file);
    if (!isUnassigned(file)) return null;

    return (
        <Card tone="brand">
            <View>
                <Text variant="strong" level={2}>
                    {t(`files.assign.${file.kind}.title`)}
                </Text>
                <Text variant="caption">{t('files.assign.text')}</Text>
            </View>
            {failure}
            {isManager && (
                <ButtonRow>
                    <Button
                        size="sm"
                        icon="plus"
                        loading={isPending}
                        onPress={create}
                    >
                        {t(`files.assign.${file.kind}.create`)}
                    </Button>
                    <Button
                        size="sm"
                        variant="secondary"
                        disabled={isPending}
                        onPress={choose}
                    >
                        {t(`files.assign.${file.kind}.choose`)}
                    </Button>
                </ButtonRow>
            )}
            {sheet}
        </Card>
    );
}

/** Moves a file that was given to the wrong driver or vehicle. */
export function ReassignFile({ file }) {
    const { t } = useTranslation();
    const { choose, isPending, sheet } = useAssignment(file);

    return (
        <>
            <IconButton
                icon="pencil"
                variant="ghost"
                className="-mr-2.5"
                label={t(`files.assign.${file.kind}.choose`)}
                disabled={isPending}
                onPress={choose}
            />
            {sheet}
        </>
    );
}
