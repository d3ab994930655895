import { routeCard } from '../route-card';

const OWN = { cardNumber: 'TEST000000000100', issuingState: 'ES' };
const RENEWED = { ...OWN, cardNumber: 'TEST000000000101' };
const FOREIGN = { ...OWN, issuingState: 'PL' };
const OTHER = { ...OWN, cardNumber: 'TEST000000000200' };
const NO_NUMBER = { cardNumber: null };

const EVERYWHERE = [
    { companyId: 'open', isOwnCard: true },
    { companyId: 'also driven for', isOwnCard: true },
];
const AS_COLLEAGUE = [{ companyId: 'open', isOwnCard: false }];

function route(card, role, timeline, elsewhere = NO_NUMBER) {
    const membership = { companyId: 'open', role, driverId: timeline && '1' };
    const memberships = [
        membership,
        { companyId: 'also driven for', driverId: '2' },
        { companyId: 'only managed', driverId: null },
    ];

    return routeCard(card, {
        membership,
        memberships,
        timeline,
        ownDrivers: [elsewhere],
    });
}

test('the user’s own card, even renewed, goes to each company they drive for', () => {
    expect(route(RENEWED, 'driver', { driver: OWN })).toEqual(EVERYWHERE);
    expect(route(OWN, 'manager', undefined, OWN)).toEqual(EVERYWHERE);
});

test('another card is refused for a driver, and stays in the open company for a manager', () => {
    expect(route(OTHER, 'driver', { driver: OWN })).toBeNull();
    expect(route(FOREIGN, 'driver', { driver: OWN })).toBeNull();
    expect(
        route(OTHER, 'manager', { driver: OWN, isOnlyDriver: true }),
    ).toEqual(AS_COLLEAGUE);
    expect(route(OTHER, 'manager')).toEqual(AS_COLLEAGUE);
});

test('a first card is a driver’s own, and a manager’s only if nobody else drives', () => {
    expect(route(OWN, 'driver', { driver: NO_NUMBER })).toEqual(EVERYWHERE);
    expect(
        route(OWN, 'manager', { driver: NO_NUMBER, isOnlyDriver: true }),
    ).toEqual(EVERYWHERE);
    expect(route(OWN, 'manager', { driver: NO_NUMBER })).toEqual(AS_COLLEAGUE);
});

test('a first card goes no further if another company knows a different number', () => {
    expect(route(OTHER, 'driver', { driver: NO_NUMBER }, OWN)).toEqual([
        EVERYWHERE[0],
    ]);
});
