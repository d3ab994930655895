import { FILE_KINDS } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { ListRow, Rows, Sheet, Text } from '../design-system';
import { iconOf, shortName } from '../files/describe-file';

/** Asks for a file's type when its bytes do not tell. */
export function KindSheet({ name = '', onChoose, ...sheet }) {
    const { t } = useTranslation();

    return (
        <Sheet title={t('files.upload.askKind')} {...sheet}>
            <Text tone="muted">
                {t('files.upload.askKindText', { name: shortName(name) })}
            </Text>
            <Rows>
                {FILE_KINDS.map((kind) => (
                    <ListRow
                        key={kind}
                        icon={iconOf({ kind })}
                        title={t(`files.kind.${kind}`)}
                        onPress={() => onChoose(kind)}
                    />
                ))}
            </Rows>
        </Sheet>
    );
}
