import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Badge, ListRow, RowCard } from '../design-system';

const STEPS = {
    upload: {
        icon: 'upload',
        to: ['Upload'],
        isDone: ({ hasFiles }) => hasFiles,
    },
    driver: {
        icon: 'user-plus',
        to: ['Fleet', { sheet: 'add' }],
        isDone: ({ drivers }) => drivers > 0,
    },
    vehicle: {
        icon: 'truck',
        to: ['Vehicles', { sheet: 'add' }],
        isDone: ({ vehicles }) => vehicles > 0,
    },
};

export function StepRow({ name, totals }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { icon, to, isDone } = STEPS[name];

    return (
        <ListRow
            icon={icon}
            onPress={() => open(...to)}
            subtitle={t(`attention.steps.${name}.text`)}
            title={t(`attention.steps.${name}.title`)}
            trailing={
                isDone(totals) && (
                    <Badge icon="check" tone="ok">
                        {t('common.done')}
                    </Badge>
                )
            }
        />
    );
}

export function FirstSteps({ totals }) {
    const { t } = useTranslation();

    return (
        <RowCard title={t('attention.steps.title')}>
            {Object.keys(STEPS).map((name) => (
                <StepRow key={name} name={name} totals={totals} />
            ))}
        </RowCard>
    );
}
