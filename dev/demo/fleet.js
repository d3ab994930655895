/** A made-up haulier. Between them, its drivers and lorries show every state. */
export const COMPANY = {
    name: 'Northline Haulage',
    country: 'ES',
    timeZone: 'Europe/Madrid',
};

const PASSWORD = 'tachomira';

export const LOGINS = {
    manager: {
        email: 'manager@example.com',
        password: PASSWORD,
        displayName: 'Elena Ruiz',
    },
    driver: {
        email: 'driver@example.com',
        password: PASSWORD,
        displayName: 'Marta Soler',
    },
};

/** `readDaysAgo` dates the last card download, and `habits` shape the work. The first has a login. */
export const DRIVERS = [
    { name: 'Marta Soler', generation: '2v2', readDaysAgo: 0, habits: {} },
    {
        name: 'Andrés Molina',
        generation: '1',
        readDaysAgo: 38,
        habits: { gapRate: 0.05 },
    },
    {
        name: 'Paweł Zieliński',
        generation: '2v1',
        readDaysAgo: 24,
        habits: { infractionRate: 0.08 },
    },
    {
        name: 'Inês Carvalho',
        generation: '2v2',
        readDaysAgo: 22,
        habits: { ferryRate: 0.15 },
        cardEvents: [{ type: 'no_position', daysAgo: 24, minutes: 195 }],
    },
    {
        name: 'Jürgen Köhler',
        generation: '2v1',
        readDaysAgo: 1,
        habits: { infractionRate: 0.2, gapRate: 0.05 },
        cardEvents: [
            { type: 'insertion_while_driving', daysAgo: 5 },
            { type: 'motion_conflict', daysAgo: 12, minutes: 34 },
            { type: 'card_not_closed', daysAgo: 40, minutes: 1 },
        ],
    },
    {
        name: 'Chloé Marchand',
        generation: '2v2',
        readDaysAgo: 8,
        habits: { crewRate: 0.2 },
    },
    {
        name: 'Георги Петров',
        generation: '1',
        readDaysAgo: 4,
        expiresInDays: 41,
        habits: { gapRate: 0.15 },
    },
    {
        name: 'Νίκος Λάμπρου',
        generation: '2v1',
        readDaysAgo: 12,
        habits: { ferryRate: 0.1, infractionRate: 0.05 },
    },
    { name: 'Iker Etxeberria', generation: '2v2', readDaysAgo: 2, habits: {} },
    {
        name: 'Rosa Quintana',
        generation: '1',
        readDaysAgo: 6,
        isSpoiled: true,
        habits: {},
    },
    {
        name: 'Tomás Vidal',
        generation: '1',
        readDaysAgo: 75,
        hasLeft: true,
        habits: {},
    },
].map((driver, index) => ({
    ...driver,
    seed: index + 1,
    cardNumber: `DEMO${String(index + 1).padStart(10, '0')}00`,
}));

/** Invited, but has sent no card yet. */
export const NEW_DRIVER = 'Lucía Ferrer';

/** An agency driver, whose card waits to be assigned. */
export const UNKNOWN_DRIVER = {
    name: 'Samuel Ortega',
    generation: '2v1',
    seed: 20,
    cardNumber: 'DEMO000000002000',
};

/** Each is driven by the driver at the same place in the list above. */
export const VEHICLES = [
    {
        plate: '4821 MKD',
        generation: '2v2',
        readDaysAgo: 2,
        calibratedDaysAgo: 200,
    },
    {
        plate: '7305 JHT',
        generation: '1',
        readDaysAgo: 101,
        calibratedDaysAgo: 410,
    },
    {
        plate: '1196 LBR',
        generation: '2v1',
        readDaysAgo: 87,
        calibratedDaysAgo: 95,
    },
    {
        plate: '5540 MNV',
        generation: '2v2',
        readDaysAgo: 25,
        calibratedDaysAgo: 725,
    },
    {
        plate: '9072 LFC',
        generation: '2v1',
        readDaysAgo: 3,
        calibratedDaysAgo: 330,
        hasIncidents: true,
    },
    {
        plate: '2688 MPZ',
        generation: '2v2',
        readDaysAgo: 10,
        calibratedDaysAgo: 150,
        missingDays: 9,
    },
    {
        plate: '6413 KGS',
        generation: '1',
        readDaysAgo: 30,
        calibratedDaysAgo: 742,
    },
    {
        plate: '3957 LXW',
        generation: '2v1',
        readDaysAgo: 45,
        calibratedDaysAgo: 520,
    },
].map((vehicle, index) => ({
    ...vehicle,
    vin: `DEM0VEH${String(index + 1).padStart(10, '0')}`,
}));
