import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
    listVehicleBlocks,
    timeline,
    toMinutes,
    writeVehicleFile,
} from '@tachomira/dev/writer/index.js';
import { decodeFile } from '../index.js';
import { GENERATIONS, MONDAY, datesOf, workingDays } from './helpers.js';

const START = toMinutes(MONDAY);
const FIRST = 'TEST000000000100';
const SECOND = 'TEST000000000200';
const CREW = { crew: true };

for (const generation of GENERATIONS) {
    const decode = (options, settings) =>
        decodeFile(writeVehicleFile({ generation, ...options }), settings);
    const threeDays = { generation, drivers: [{ activities: workingDays(3) }] };

    describe(`a vehicle file of generation ${generation}`, () => {
        test('gives the vehicle, its days and its newest full calibration', () => {
            const written = {
                vin: 'TESTVEH0000000042',
                plate: 'MÜ-AB 12',
                tachoSerial: '4711',
            };
            const vehicle = decode({
                ...written,
                ...threeDays,
                odometerKm: 1000,
                calibrations: [
                    { time: '2023-06-01', purpose: 'inspection' },
                    { time: '2021-06-10', purpose: 'first_installation' },
                    { time: '2023-11-01', purpose: 'other' },
                    { time: '2044-01-01', purpose: 'inspection' },
                ],
            });
            assert.deepEqual(vehicle, {
                ...vehicle,
                ...written,
                kind: 'vehicle',
                generation,
                warnings: [],
                lastCalibration: '2023-06-01',
            });
            assert.deepEqual(
                vehicle.days.map((day) => day.odometerKm),
                [1315, 1630, 1945],
            );
            assert.equal(vehicle.calibrations[1].nextDue, '2025-05-31');
        });

        test('follows a crew from slot to slot', () => {
            const beside = { ...CREW, slot: 'coDriver' };
            const { drivers, insertions } = decode({
                drivers: [
                    {
                        cardNumber: FIRST,
                        activities: timeline(START, [
                            ['driving', 200, CREW],
                            ['available', 100, beside],
                        ]),
                    },
                    {
                        cardNumber: SECOND,
                        activities: timeline(START, [
                            ['available', 200, beside],
                            ['driving', 100, CREW],
                        ]),
                    },
                ],
            });
            assert.equal(insertions.length, 4);
            assert.deepEqual(
                drivers.map(({ cardNumber }) => cardNumber),
                [FIRST, SECOND],
            );
            assert.deepEqual(
                drivers[1].activities,
                timeline(START, [
                    ['available', 200, CREW],
                    ['driving', 100, CREW],
                ]),
            );
        });

        test('makes one driver of a renewed card, and none of other time', () => {
            const drive = (from) => timeline(START + from, [['driving', 10]]);
            const renewed = 'TEST000000000101';
            const { drivers, slots } = decode({
                withoutCard: drive(0),
                drivers: [
                    {
                        cardNumber: SECOND,
                        cardType: 'workshop',
                        activities: drive(10),
                    },
                    { cardNumber: FIRST, activities: drive(20) },
                    { cardNumber: renewed, activities: drive(30) },
                ],
            });
            assert.deepEqual(
                slots.driver.map(({ cardNumber }) => cardNumber),
                [null, SECOND, FIRST, renewed],
            );
            assert.deepEqual(drivers, [
                {
                    cardNumber: renewed,
                    issuingState: 'DE',
                    holderName: 'TEST DRIVER',
                    activities: timeline(START + 20, [['driving', 20]]),
                },
            ]);
        });

        test('ends at the download, with the card still in', () => {
            const downloadedAt = toMinutes('2024-03-06T08:00Z');
            const vehicle = decode({ ...threeDays, downloadedAt });
            assert.equal(
                vehicle.drivers[0].activities.at(-1).end,
                downloadedAt,
            );
            assert.deepEqual(
                vehicle.insertions.map(({ start, end }) => [start, end]),
                [[START, null]],
            );
        });

        test('shows each event once, with its cards', () => {
            const times = { start: START, end: START + 1, durationSeconds: 90 };
            const cards = { cardNumber: null, coDriverCardNumber: SECOND };
            const event = {
                type: 'driving_without_card',
                code: 4,
                ...times,
                ...cards,
            };
            const fault = { ...event, type: 'card_fault', code: 0x40 };
            const overspeed = {
                type: 'overspeed',
                code: 7,
                ...times,
                maxKmh: 104,
                averageKmh: 97,
                cardNumber: FIRST,
            };
            const { events, faults, overspeeds } = decode({
                ...threeDays,
                events: [event, event],
                faults: [fault],
                overspeeds: [overspeed, overspeed],
            });
            assert.deepEqual(
                [events, faults, overspeeds],
                [[event], [fault], [overspeed]],
            );
        });

        test('may hold no days', () => {
            const vehicle = decode({ downloadedAt: START });
            assert.deepEqual(
                [vehicle.days, vehicle.periodEnd, vehicle.downloadedAt],
                [[], null, START],
            );
        });

        test('loses days after its download, and a download time in the future', () => {
            const early = listVehicleBlocks({
                generation,
                downloadedAt: START + 600,
            });
            const days = listVehicleBlocks(threeDays).slice(-6, -3);
            const spliced = decodeFile(Buffer.concat([...early, ...days]));
            assert.deepEqual(
                [spliced.warnings, datesOf(spliced)],
                [['impossible_dates'], ['2024-03-04']],
            );

            const future = decode(
                {
                    ...threeDays,
                    periodEnd: '2024-03-07',
                    downloadedAt: '2035-01-01',
                },
                { now: toMinutes('2024-06-01') },
            );
            assert.deepEqual(future.warnings, ['impossible_dates']);
            assert.equal(future.downloadedAt, toMinutes('2024-03-06T12:00Z'));
        });
    });
}
