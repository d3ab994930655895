import { routes } from '@tachomira/contract';
import { isSameCard } from '@tachomira/tachograph';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    ConfirmSheet,
    FactRow,
    Icon,
    ListRow,
    RowCard,
    Rows,
    SearchableList,
    joinLines,
} from '../design-system';

const OWNERS = {
    card: {
        route: routes.listDrivers,
        field: 'driverId',
        describe: ({ fullName, holderName, cardNumber }) => ({
            title: fullName ?? holderName,
            subtitle: cardNumber,
        }),
        isNamedIn: isSameCard,
    },
    vehicle: {
        route: routes.listVehicles,
        field: 'vehicleId',
        describe: ({ plate, vin }) => ({ title: plate, subtitle: vin }),
        isNamedIn: (vehicle, file) => vehicle.vin === file.vin,
    },
};

/** A slip of the finger must not put one person's hours on another's record. */
function MismatchSheet({ file, owner, ...sheet }) {
    const { t } = useTranslation();
    const { describe } = OWNERS[file.kind];
    const sides = { inFile: describe(file), chosen: describe(owner) };

    return (
        <ConfirmSheet
            open
            title={t('files.assign.question', { name: sides.chosen.title })}
            message={t(`files.assign.${file.kind}.mismatch`)}
            confirmLabel={t('files.assign.action')}
            destructive={false}
            {...sheet}
        >
            <RowCard>
                {Object.entries(sides).map(([side, { title, subtitle }]) => (
                    <FactRow
                        key={side}
                        label={t(`files.assign.${side}`)}
                        value={joinLines(title, subtitle)}
                    />
                ))}
            </RowCard>
        </ConfirmSheet>
    );
}

/** Finds the driver or vehicle for a file. `onChoose` gets `{ driverId }` or `{ vehicleId }`. */
export function OwnerPicker({ file, onChoose }) {
    const { t } = useTranslation();
    const [doubted, setDoubted] = useState(null);
    const { route, field, describe, isNamedIn } = OWNERS[file.kind];
    const choose = ({ id }) => onChoose({ [field]: id });

    function renderRow(owner) {
        const isCurrent = owner.id === file[field];
        const isExpected = isCurrent || isNamedIn(owner, file);

        return (
            <ListRow
                key={owner.id}
                {...describe(owner)}
                aria-current={isCurrent}
                trailing={
                    isCurrent && <Icon color="brand" name="circle-check" />
                }
                onPress={() => (isExpected ? choose(owner) : setDoubted(owner))}
            />
        );
    }

    return (
        <>
            <SearchableList
                route={route}
                query={{ sort: 'name' }}
                placeholder={t(`files.assign.${file.kind}.search`)}
                emptyText={t(`files.assign.${file.kind}.none`)}
            >
                {(owners) => <Rows>{owners.map(renderRow)}</Rows>}
            </SearchableList>
            {doubted && (
                <MismatchSheet
                    file={file}
                    owner={doubted}
                    onConfirm={() => choose(doubted)}
                    onClose={() => setDoubted(null)}
                />
            )}
        </>
    );
}
