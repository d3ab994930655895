import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, CopyValue } from '../design-system';
import { ConnectionDetails } from './connection-details';

/** The one time that a source's secret shows. It is no sheet, which a stray tap would close. */
export function NewSource({ source, onDone }) {
    const { t } = useTranslation();

    return (
        <>
            <Card title={source.name}>
                <Banner
                    tone="soon"
                    icon="key-round"
                    title={t('remote.created.title')}
                >
                    {t('remote.created.text', { name: source.name })}
                </Banner>
                <CopyValue label={t('remote.secret')} value={source.secret} />
            </Card>
            <Card>
                <ConnectionDetails source={source} />
            </Card>
            <Button className="wide:self-start" onPress={onDone}>
                {t('remote.created.done')}
            </Button>
        </>
    );
}
