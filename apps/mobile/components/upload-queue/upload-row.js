import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { errorMessage } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { resendUpload } from '../../lib/upload-queue';
import { Icon, IconButton, Text } from '../design-system';
import { shortName } from '../files/describe-file';
import { useCompanyFormat } from '../files/use-company-format';

export const titleOf = (upload) => upload.holderName || shortName(upload.name);

export function UploadRow({ upload, onDiscard }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { memberships } = useMembership();
    const { refusal, companyId, createdAt } = upload;
    const name = titleOf(upload);
    const company =
        memberships.length > 1 &&
        memberships.find((each) => each.companyId === companyId)?.company;

    return (
        <View className="gap-1 py-[11px] pl-3.5 pr-1.5">
            <View className="flex-row items-center gap-2.5">
                <Icon
                    color={refusal ? 'bad' : 'soon'}
                    name={refusal ? 'circle-alert' : 'clock'}
                />
                <View className="flex-1">
                    <Text variant="strong">{name}</Text>
                    <Text variant="caption">
                        {t('reader.queue.since', {
                            time: format.dateTime(createdAt),
                        })}
                    </Text>
                    {company && (
                        <Text variant="caption">
                            {t('reader.queue.forCompany', {
                                name: company.name,
                            })}
                        </Text>
                    )}
                </View>
                <View className="flex-row">
                    {refusal && (
                        <IconButton
                            icon="refresh-cw"
                            label={t('reader.queue.resend', { name })}
                            onPress={() => resendUpload(upload)}
                            variant="ghost"
                        />
                    )}
                    <IconButton
                        icon="trash-2"
                        label={t('reader.queue.discardFile', { name })}
                        onPress={onDiscard}
                        variant="ghost"
                    />
                </View>
            </View>
            {refusal && (
                <Text className="pl-[30px] pr-2" tone="bad" variant="caption">
                    {errorMessage({ code: refusal }, t)}
                </Text>
            )}
        </View>
    );
}
