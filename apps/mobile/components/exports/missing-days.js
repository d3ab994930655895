import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Badge, joinLines, ListRow, useFormat } from '../design-system';
import { FirstRows } from './first-rows';
import { StepStatus } from './step-card';

const PERIODS_SHOWN = 3;

function MissingRow({ item: { subjectType, subjectId, name, days, periods } }) {
    const { t } = useTranslation();
    const format = useFormat();
    const open = useOpenScreen();
    const isDriver = subjectType === 'driver';
    const further = periods.length - PERIODS_SHOWN;

    return (
        <ListRow
            icon={isDriver ? 'id-card' : 'truck'}
            onPress={() =>
                isDriver
                    ? open('Driver', { driverId: subjectId, tab: 'files' })
                    : open('Vehicle', { vehicleId: subjectId, tab: 'files' })
            }
            subtitle={joinLines(
                ...periods
                    .slice(0, PERIODS_SHOWN)
                    .map(({ from, to }) => format.range(from, to)),
                further > 0 && t('exports.missing.further', { count: further }),
            )}
            title={name}
            trailing={
                <Badge tone="soon">
                    {t('exports.missing.days', { count: days })}
                </Badge>
            }
        />
    );
}

const renderRow = (item) => (
    <MissingRow item={item} key={`${item.subjectType} ${item.subjectId}`} />
);

export function MissingDays({ list }) {
    const { t } = useTranslation();
    const { total } = list.firstPage;

    return (
        <>
            <StepStatus isReady={total === 0}>
                {t(
                    total === 0
                        ? 'exports.missing.none'
                        : 'exports.missing.title',
                )}
            </StepStatus>
            <FirstRows
                advice={t('exports.missing.text')}
                list={list}
                renderRow={renderRow}
                title={t('exports.missing.title')}
                total={total}
            />
        </>
    );
}
