import { isSameCard } from '@tachomira/tachograph';

/**
 * Whose card was read, and which companies get it: the server's matching, as
 * far as the phone can apply it. Null means that the user may not send it.
 *
 * `timeline` is the user's own in the open company, if the phone has it, and
 * `ownDrivers` are their saved driver records in any company.
 */
export function routeCard(
    card,
    { membership, memberships, timeline, ownDrivers },
) {
    const isManager = membership.role === 'manager';
    const here = timeline?.driver;
    const numbered = [here, ...ownDrivers].filter((each) => each?.cardNumber);
    const isKnown = numbered.some((driver) => isSameCard(driver, card));

    const takesFirstCard = !isManager || Boolean(timeline?.isOnlyDriver);
    const isOwnHere = here?.cardNumber
        ? isSameCard(here, card)
        : isKnown || takesFirstCard;

    if (!isOwnHere && !isManager) {
        return null;
    }

    // A first card is only presumed to be theirs, so a number known elsewhere outweighs it.
    const isOwnElsewhere = isKnown || (isOwnHere && numbered.length === 0);
    const others = memberships.filter(
        ({ companyId, driverId }) =>
            isOwnElsewhere && driverId && companyId !== membership.companyId,
    );

    return [
        { companyId: membership.companyId, isOwnCard: isOwnHere },
        ...others.map(({ companyId }) => ({ companyId, isOwnCard: true })),
    ];
}
