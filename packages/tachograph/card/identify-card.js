import { isSameCard } from '../same-card.js';
import { indexApplications } from './applications.js';
import { readIdentity } from './identity.js';

/**
 * Whose card a download is from, going by its newest application. Each
 * application is signed apart, so `strangers` are any taken from another card.
 */
export function identifyCard(blocks) {
    const all = indexApplications(blocks).map((application) => ({
        ...application,
        identity: readIdentity(application.files.identity?.data),
    }));
    const { generation, cardType } = all.find((each) => each.cardType) ?? {};
    const { identity } = all.find((each) => each.identity) ?? {};

    const belongs = (each) =>
        (!each.cardType || each.cardType === cardType) &&
        (!each.identity || isSameCard(each.identity, identity));
    return {
        generation,
        cardType,
        identity,
        applications: all.filter(belongs),
        strangers: all.filter((each) => !belongs(each)),
    };
}
