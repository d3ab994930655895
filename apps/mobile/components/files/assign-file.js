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
    Sheet,
    Text,
    toast,
} from '../design-system';
import { subjectOf } from './describe-file';
import { OwnerPicker } from './owner-picker';

function AssignActions({ file: { id, kind } }) {
    const { t } = useTranslation();
    const [isChoosing, setIsChoosing] = useState(false);
    const assignment = useApiMutation(routes.assignFile, {
        onSuccess: (file) =>
            toast(t('files.assign.done', { name: subjectOf(file) })),
    });

    function assign(body) {
        setIsChoosing(false);
        assignment.mutate({ params: { id }, body });
    }

    return (
        <>
            {assignment.error && (
                <Banner tone="bad">{errorMessage(assignment.error, t)}</Banner>
            )}
            <ButtonRow>
                <Button
                    icon="plus"
                    loading={assignment.isPending}
                    onPress={() => assign({ create: true })}
                >
                    {t(`files.assign.${kind}.create`)}
                </Button>
                <Button
                    variant="secondary"
                    disabled={assignment.isPending}
                    onPress={() => setIsChoosing(true)}
                >
                    {t(`files.assign.${kind}.choose`)}
                </Button>
            </ButtonRow>
            <Sheet
                open={isChoosing}
                onClose={() => setIsChoosing(false)}
                title={t(`files.assign.${kind}.choose`)}
            >
                <OwnerPicker kind={kind} onChoose={assign} />
            </Sheet>
        </>
    );
}

/** Says that a file counts for nobody yet, and lets a manager change that. */
export function AssignFile({ file }) {
    const { t } = useTranslation();
    const { isManager } = useMembership();

    return (
        <Card tone="brand">
            <View>
                <Text variant="strong" level={2}>
                    {t(`files.assign.${file.kind}.title`)}
                </Text>
                <Text variant="caption">{t('files.assign.text')}</Text>
            </View>
            {isManager && <AssignActions file={file} />}
        </Card>
    );
}
