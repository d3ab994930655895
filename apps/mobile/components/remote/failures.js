import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage } from '../../lib/api';
import { Icon, Text } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { Part } from './part';

/** The usual advice for a stray file is to pick another, and here nobody picked it. */
const describe = (code, t) =>
    code === 'not_a_tachograph_file'
        ? t('remote.failures.otherFile')
        : errorMessage({ code }, t);

export function Failures({ failures }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    if (failures.length === 0) return null;

    return (
        <Part title={t('remote.failures.title')}>
            {failures.map(({ id, code, fileName, at, count }) => (
                <View key={id} className="flex-row gap-2.5">
                    <Icon name="circle-alert" color="bad" />
                    <View className="flex-1 gap-0.5">
                        {fileName && <Text variant="label">{fileName}</Text>}
                        <Text>{describe(code, t)}</Text>
                        <Text variant="caption">
                            {t('remote.failures.when', {
                                count,
                                time: format.dateTime(at),
                            })}
                        </Text>
                    </View>
                </View>
            ))}
        </Part>
    );
}
