import { addDays } from '@tachomira/hours';
import { whenDuplicate } from '../../database/errors.js';
import { inTransaction } from '../../database/transaction.js';
import { fieldError } from '../../errors.js';
import { visibleVehicle } from '../../policies/records.js';
import { calendarOf } from '../calendar.js';
import { adoptVehicleFiles } from '../files/adopt.js';
import { lockFleet } from '../files/locks.js';
import { refreshVehicle } from '../files/refresh-vehicle.js';
import { getVehicle } from './list-vehicles.js';

const vinTaken = () => fieldError(409, 'vin', 'vin_taken');

export const createVehicle = (context, caller, details) =>
    inTransaction(context, async (context) => {
        const { companyId } = caller;
        const columns = toColumns(context, caller, details);
        const filled = Object.entries(columns).filter(([, value]) => value);
        await lockFleet(context, companyId);
        const { id } = await context.database
            .insertInto('vehicles')
            .values({ ...columns, companyId, createdAt: context.clock.now() })
            .onConflict((conflict) =>
                conflict
                    .columns(['companyId', 'vin'])
                    .doUpdateSet({
                        ...Object.fromEntries(filled),
                        deletedAt: null,
                    })
                    .where('vehicles.deletedAt', 'is not', null),
            )
            .returning('id')
            .executeTakeFirstOrThrow(vinTaken);
        await adoptVehicleFiles(context, id);
        await refreshVehicle(context, id);
        return getVehicle(context, caller, id);
    });

export const updateVehicle = (context, caller, id, changes) =>
    inTransaction(context, async (context) => {
        await lockFleet(context, caller.companyId);
        const before = await visibleVehicle(context, caller, id);
        const columns = toColumns(context, caller, changes);
        // A form sends back what it showed. What came from a file must still go with that file.
        if (changes.tachoSerial === before.tachoSerial) {
            delete columns.typedSerial;
        }
        if (changes.lastCalibration === before.lastCalibration) {
            delete columns.typedCalibration;
        }
        const { vin } = await context.database
            .updateTable('vehicles')
            .set({ vin: before.vin, ...columns })
            .where('id', '=', id)
            .returning('vin')
            .executeTakeFirst()
            .catch(whenDuplicate(vinTaken));
        if (vin !== before.vin) await adoptVehicleFiles(context, id);
        await refreshVehicle(context, id);
        return getVehicle(context, caller, id);
    });

export async function deleteVehicle(context, caller, id) {
    await updateVehicle(context, caller, id, {
        deletedAt: context.clock.now(),
    });
}

export const restoreVehicle = (context, caller, id) =>
    updateVehicle(context, caller, id, { deletedAt: null });

function toColumns(context, { company }, details) {
    const { lastCalibration, tachoSerial, ...columns } = details;
    // The manager's own day may be one ahead of the company's.
    if (lastCalibration > addDays(calendarOf(context, company).today, 1)) {
        throw fieldError(400, 'lastCalibration', 'date_in_future');
    }
    return {
        ...columns,
        typedCalibration: lastCalibration,
        typedSerial: tachoSerial,
    };
}
