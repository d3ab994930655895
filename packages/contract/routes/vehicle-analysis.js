import { z } from 'zod';
import {
    dateRange,
    idParams,
    instant,
    longText,
    orNull,
    text,
} from '../fields.js';
import {
    QUESTION_KINDS,
    VEHICLE_REASONS,
    vehicleAnalysisRecord,
    vehicleNoteRecord,
} from '../vehicle-records.js';

export const getVehicleAnalysis = {
    method: 'GET',
    path: '/vehicles/:id/analysis',
    summary: "A vehicle's merged record, for its last 3 months by default",
    params: idParams,
    query: dateRange,
    status: 200,
    reply: vehicleAnalysisRecord,
};

export const createVehicleNote = {
    method: 'POST',
    path: '/vehicles/:id/notes',
    summary: "Answer one of the questions in a vehicle's analysis",
    params: idParams,
    body: z.object({
        kind: z.enum(QUESTION_KINDS, 'required'),
        start: instant,
        cardNumber: orNull(text(40)).optional(),
        reason: z.enum(VEHICLE_REASONS, 'required'),
        text: orNull(longText(500)).optional(),
    }),
    status: 201,
    reply: vehicleNoteRecord,
};

export const deleteVehicleNote = {
    method: 'DELETE',
    path: '/vehicle-notes/:id',
    summary: 'Delete a note about a vehicle',
    params: idParams,
    status: 204,
};
