import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, ListRow, Text, joinFacts } from '../design-system';
import {
    iconOf,
    periodOf,
    shortName,
    statusOf,
    subjectOf,
} from './describe-file';
import { useCompanyFormat } from './use-company-format';

const BADGES = {
    processing: { tone: 'neutral', icon: 'clock' },
    parsed: { tone: 'ok', icon: 'check' },
    warning: { tone: 'soon', icon: 'triangle-alert' },
    unassigned: { tone: 'brand', icon: 'circle-dashed' },
    unverifiable: { tone: 'soon', icon: 'shield-alert' },
    invalid: { tone: 'bad', icon: 'shield-alert' },
    failed: { tone: 'bad', icon: 'circle-alert' },
};

/** Among one owner's files the period is the title, since the name is known. */
export function FileRow({ file, ownerIsKnown = false, ...row }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const status = statusOf(file);
    const period = periodOf(file, format);
    const arrival = joinFacts(
        t(`files.source.${file.source}`),
        format.date(file.uploadedAt),
    );

    return (
        <ListRow
            icon={iconOf(file)}
            title={
                ownerIsKnown ? period || shortName(file.name) : subjectOf(file)
            }
            trailing={
                <>
                    <Badge {...BADGES[status]}>
                        {t(`files.status.${status}`)}
                    </Badge>
                    <View className="w-full flex-row flex-wrap justify-between gap-x-2.5">
                        {period && !ownerIsKnown && (
                            <Text variant="caption">{period}</Text>
                        )}
                        <Text variant="caption" className="shrink">
                            {arrival}
                        </Text>
                    </View>
                </>
            }
            {...row}
        />
    );
}
