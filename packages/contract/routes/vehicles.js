import { z } from 'zod';
import {
    date,
    filteredList,
    idParams,
    orNull,
    period,
    text,
    vin,
} from '../fields.js';
import { vehicleRecord } from '../fleet-records.js';

const filter = z.enum([
    'all',
    'overdue',
    'due_soon',
    'missing_days',
    'deleted',
]);

const details = z.object({
    plate: text(32),
    vin,
    tachoSerial: orNull(text(64)).optional(),
    lastCalibration: orNull(date).optional(),
});

export const listVehicles = {
    method: 'GET',
    path: '/vehicles',
    summary: 'Vehicles, and how many of them each filter holds',
    ...filteredList(vehicleRecord, filter),
};

export const createVehicle = {
    method: 'POST',
    path: '/vehicles',
    summary: 'Add a vehicle. The VIN of a deleted one brings it back',
    body: details,
    status: 201,
    reply: vehicleRecord,
};

export const getVehicle = {
    method: 'GET',
    path: '/vehicles/:id',
    summary: 'A vehicle, with the days missing between its files',
    params: idParams,
    status: 200,
    reply: vehicleRecord.extend({
        missingPeriods: z.array(period),
    }),
};

export const updateVehicle = {
    method: 'PATCH',
    path: '/vehicles/:id',
    summary: 'Change a vehicle',
    params: idParams,
    body: details.partial(),
    status: 200,
    reply: vehicleRecord,
};

export const deleteVehicle = {
    method: 'DELETE',
    path: '/vehicles/:id',
    summary: 'Hide a vehicle and end its deadlines. Its files stay',
    params: idParams,
    status: 204,
};

export const restoreVehicle = {
    method: 'POST',
    path: '/vehicles/:id/restore',
    summary: 'Bring back a deleted vehicle',
    params: idParams,
    status: 200,
    reply: vehicleRecord,
};
