import { routes } from '@tachomira/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { downloadFile, errorMessage } from '../../lib/api';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { Button, ButtonRow, QueryState, Screen, toast } from '../design-system';
import { AssignFile } from './assign-file';
import { DeleteFile } from './delete-file';
import { isUnassigned, subjectOf } from './describe-file';
import { FileFacts } from './file-facts';
import { FileVerdict } from './file-verdict';
import { useFile } from './use-files';

function SaveOriginal({ file: { id, name } }) {
    const { t } = useTranslation();
    const saving = useMutation({
        mutationFn: () =>
            downloadFile(routes.getOriginal, {
                params: { id },
                name,
                mimeType: 'application/octet-stream',
            }),
        onError: (error) => toast(errorMessage(error, t), { tone: 'bad' }),
    });

    return (
        <Button
            variant="secondary"
            icon="download"
            loading={saving.isPending}
            onPress={saving.mutate}
        >
            {t('files.saveOriginal')}
        </Button>
    );
}

export function FileView({ fileId, onBack, onDeleted }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const timeZone = useMembership().company?.timeZone;
    const query = useFile(fileId);
    const file = query.data;

    return (
        <Screen
            eyebrow={file && t([`files.kind.${file.kind}`, 'files.file'])}
            title={file ? subjectOf(file) : t('files.file')}
            onBack={onBack}
            footer={
                file?.status === 'parsed' && (
                    <Button
                        size="lg"
                        icon="calendar-days"
                        variant={isUnassigned(file) ? 'secondary' : 'primary'}
                        onPress={() => open('Analysis', { fileId })}
                    >
                        {t('files.analysis')}
                    </Button>
                )
            }
        >
            <QueryState query={query} timeZone={timeZone}>
                {() => (
                    <>
                        <AssignFile file={file} />
                        <FileVerdict file={file} />
                        <FileFacts file={file} />
                        <ButtonRow>
                            <SaveOriginal file={file} />
                            {file.canDelete && (
                                <DeleteFile file={file} onDeleted={onDeleted} />
                            )}
                        </ButtonRow>
                    </>
                )}
            </QueryState>
        </Screen>
    );
}
