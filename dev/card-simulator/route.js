import { toMinutes } from '@tachomira/hours';
import { generateWork } from '../timelines/index.js';
import { writeCardFile } from '../writer/index.js';

const WORK = { days: 70, infractionRate: 0.05, shortStopRate: 0.5 };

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
        const activities = generateWork({
            ...WORK,
            end: toMinutes(new Date()),
        });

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
