import { compareDeadlines, DEADLINE_KINDS } from '@tachomira/hours';
import { getDriver, listDrivers, listVehicles } from './fleet.js';
import { listOf, where } from './records.js';

export function listDeadlines(tables, request) {
    const { role, driverId } = request.member;
    const subjects =
        role === 'manager'
            ? [listDrivers, listVehicles].flatMap(
                  (list) => list(tables, request).items,
              )
            : [getDriver(tables, { ...request, id: driverId })];

    return listOf(
        subjects.flatMap((subject) => subject.deadlines).sort(compareDeadlines),
    );
}

/** Of all that needs attention, only the deadlines. */
export function getAttention(tables, request) {
    const deadlines = listDeadlines(tables, request).items;
    const drivers = listDrivers(tables, request).items;
    const groups = Object.entries({ overdue: 'bad', due_soon: 'soon' }).flatMap(
        ([state, tone]) =>
            DEADLINE_KINDS.map((kind) => {
                const items = where(deadlines, { kind, state });
                return {
                    kind: `${kind}_${state}`,
                    tone,
                    count: items.length,
                    items,
                };
            }),
    );

    return {
        groups: groups.filter(({ count }) => count > 0),
        totals: {
            drivers: drivers.length,
            vehicles: listVehicles(tables, request).items.length,
            openInfractions: drivers.reduce(
                (sum, driver) => sum + driver.openInfractions,
                0,
            ),
            hasFiles:
                where(tables.files, { companyId: request.company.id }).length >
                0,
        },
    };
}
