import { routes } from '@tachomira/contract';
import { screensFor } from '@tachomira/mobile/app/screens.js';
import { LESSONS } from '@tachomira/mobile/components/learn/lessons.js';
import { seedDemo } from '../demo/index.js';
import { signUp } from '../testing/index.js';

const SETTINGS = [
    'profile',
    'notifications',
    'language',
    'companies',
    'company',
    'members',
    'invites',
    'remote',
    'rules',
    'delete-account',
];

const withTabs = (id, tabs) => tabs.map((tab) => `${id}?tab=${tab}`);

/** Values for each parameter of a screen's path, from the demo's most eventful records. */
async function findExamples(manager) {
    const first = async (route, query) =>
        (await manager.call(route, { query })).items[0].id;
    const driverId = await first(routes.listDrivers, { q: 'Köhler' });
    const vehicleId = await first(routes.listVehicles, { q: '9072' });
    const { from, to } = await manager.call(routes.getDriverAnalysis, {
        params: { id: driverId },
    });
    const statements = await manager.call(routes.issueStatements, {
        body: { driverId, from, to },
    });
    await manager.call(routes.createRemoteSource, { body: { name: 'Depot' } });

    return {
        driverId: withTabs(driverId, [
            'days',
            'infractions',
            'gaps',
            'events',
            'files',
        ]),
        vehicleId: withTabs(vehicleId, [
            'days',
            'explain',
            'drivers',
            'events',
            'files',
        ]),
        fileId: [
            await first(routes.listFiles, { driverId }),
            await first(routes.listFiles, { status: 'failed' }),
        ],
        statementId: statements.ids,
        lessonId: LESSONS.map(({ id }) => id),
        section: SETTINGS,
    };
}

/** Without `examples`, only the addresses that need none. */
function addressesFor(membership, examples) {
    const addresses = screensFor(membership).flatMap(({ path }) => {
        const [, start, name, isOptional] = /^(.*?)(?:\/:(\w+)(\?)?)?$/.exec(
            path,
        );
        if (!name || isOptional) return `/${start}`;
        return examples
            ? examples[name].map((value) => `/${start}/${value}`)
            : [];
    });
    return [...new Set(addresses)];
}

/** Loads the demo fleet, and says who can open which addresses. Between them they see every screen. */
export async function planTours(server) {
    const { manager, driver } = await seedDemo(server);
    const member = { user: true, company: true };

    return [
        { who: 'visitor', addresses: addressesFor({}) },
        {
            who: 'newcomer',
            as: await signUp(server),
            addresses: addressesFor({ user: true }),
        },
        {
            who: 'driver',
            as: driver,
            addresses: addressesFor({ ...member, driverId: driver.driverId }),
        },
        {
            who: 'manager',
            as: manager,
            addresses: addressesFor(
                { ...member, isManager: true },
                await findExamples(manager),
            ),
        },
    ];
}

const untilIdle = (page) =>
    page.evaluate(async () => {
        await document.fonts.ready;
        await new Promise(requestAnimationFrame);
        await new Promise((idle) => requestIdleCallback(idle));
    });

/** Opens each address as Back and Forward do, with no reload, and yields it once its data is drawn. */
export async function* visitEach(page, addresses) {
    const replies = [];
    page.on('request', (request) =>
        replies.push(
            request
                .response()
                .then((reply) => reply?.finished())
                .catch(() => {}),
        ),
    );

    await page.getByRole('heading').first().waitFor();
    for (const address of addresses) {
        await page.evaluate((url) => {
            history.pushState(null, '', url);
            dispatchEvent(new PopStateEvent('popstate'));
        }, address);
        do {
            await Promise.all(replies.splice(0));
            await untilIdle(page);
            await untilIdle(page);
        } while (replies.length > 0);
        yield address;
    }
}
