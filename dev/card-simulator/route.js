import { toMinutes } from '@tachomira/hours';
import { loadTimeline } from '@tachomira/server/services/analysis/timeline.js';
import { DRIVERS } from '../demo/fleet.js';
import { generateWork } from '../timelines/index.js';
import { writeCardFile } from '../writer/index.js';

const WORK = { days: 70, infractionRate: 0.05, shortStopRate: 0.5 };

/** A demo driver's card holds what the demo has on record, and a rest since. */
async function workOnCard(context, cardNumber) {
    const end = toMinutes(new Date());
    if (!DRIVERS.some((driver) => driver.cardNumber === cardNumber))
        return generateWork({ ...WORK, end });

    const { id } = await context.database
        .selectFrom('drivers')
        .select('id')
        .where('cardNumber', '=', cardNumber)
        .orderBy('id')
        .executeTakeFirstOrThrow();
    const recorded = await loadTimeline(context, id);
    const start = recorded.at(-1).end;
    return start < end ? [...recorded, { type: 'rest', start, end }] : recorded;
}

/**
 * Gives the dev app what goes on its simulated card: work up to this minute,
 * signed with the test keys, which only Node can use.
 */
export async function simulatedCardRoute(server) {
    server.get('/dev/card', { schema: { hide: true } }, async ({ query }) => {
        const {
            cardNumber,
            issuingState,
            generation,
            cardType,
            name = '',
        } = query;
        const [firstNames, ...surnames] = name.split(' ');
        const activities = await workOnCard(server.context, cardNumber);

        return Buffer.from(
            writeCardFile({
                cardNumber,
                issuingState,
                generation,
                cardType,
                firstNames,
                surname: surnames.join(' '),
                activities,
            }),
        );
    });
}
