import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, Icon, ListRow, RowCard } from '../design-system';
import { wrappingName } from '../files/describe-file';
import { useRefusalText } from './use-refusal-text';

const PAGE_SIZE = 20;

export function FailedFiles({ outcomes }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const refusalText = useRefusalText();
    const [shown, setShown] = useState(PAGE_SIZE);
    if (outcomes.length === 0) return null;

    return (
        <>
            <RowCard title={t('files.upload.summary.failures')}>
                {outcomes.slice(0, shown).map(({ name, code, file }, index) => (
                    <ListRow
                        key={index}
                        leading={<Icon name="circle-alert" color="bad" />}
                        title={wrappingName(name)}
                        subtitle={refusalText(code)}
                        onPress={
                            file && (() => open('File', { fileId: file.id }))
                        }
                    />
                ))}
            </RowCard>
            {outcomes.length > shown && (
                <Button
                    variant="secondary"
                    onPress={() => setShown(shown + PAGE_SIZE)}
                >
                    {t('common.showMore')}
                </Button>
            )}
        </>
    );
}
