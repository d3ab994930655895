import { statementDays } from '@tachomira/contract';
import { describeAcknowledgement } from '@tachomira/locales';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Totals } from '../analysis/totals';
import {
    Banner,
    Card,
    CardList,
    Divider,
    Text,
    useFormat,
} from '../design-system';
import { StepStatus } from '../exports/step-card';
import { DayAxis, DayRow, TimelineLegend } from '../timeline';
import { Gaps, Infractions } from './findings';

const LEGEND = { date: 'legend' };

function Summary({ statement }) {
    const { t } = useTranslation();
    const { driverName, from, to, issuedAt, issuerName, content } = statement;
    const { acknowledgedAt, comment } = statement;
    const format = useFormat(content.timeZone);
    const issued = t('statements.issued', {
        date: format.date(issuedAt),
        name: issuerName,
    });

    return (
        <Card>
            <View className="gap-0.5">
                <Text variant="eyebrow">{format.range(from, to)}</Text>
                <Text level={2} variant="heading">
                    {driverName}
                </Text>
                <Text variant="caption">{`${issued} · ${format.zoneName()}`}</Text>
            </View>
            <Divider />
            <StepStatus isReady={Boolean(acknowledgedAt)}>
                {acknowledgedAt
                    ? describeAcknowledgement(statement, { t, format })
                    : t('statements.waiting')}
            </StepStatus>
            {comment && (
                <View className="bg-alt gap-0.5 rounded-md px-3.5 py-2.5">
                    <Text variant="caption">{t('statements.comment')}</Text>
                    <Text selectable>{comment}</Text>
                </View>
            )}
        </Card>
    );
}

/** A statement as it was issued. It reads nothing else, so no later change can show in it. */
export function StatementView({ query }) {
    const { t } = useTranslation();
    const statement = query.data;
    const { content } = statement;
    const items = useMemo(
        () => [LEGEND, ...statementDays(statement)],
        [statement],
    );

    return (
        <CardList
            dividers={false}
            getItemType={(item) => (item === LEGEND ? 'legend' : 'day')}
            header={
                <>
                    <Summary statement={statement} />
                    {content.unverified && (
                        <Banner icon="shield-alert" tone="soon">
                            {t('statements.unverified')}
                        </Banner>
                    )}
                    <Totals totals={content.totals} />
                    <Infractions content={content} />
                    <Gaps content={content} />
                </>
            }
            items={items}
            keyOf={({ date }) => date}
            query={query}
            renderItem={(day) =>
                day === LEGEND ? (
                    <View className="gap-2 px-3.5 pt-3.5">
                        <TimelineLegend />
                        <DayAxis />
                    </View>
                ) : (
                    <DayRow
                        day={day}
                        marks={day.marks}
                        timeZone={content.timeZone}
                    />
                )
            }
            tabIndex={0}
        />
    );
}
