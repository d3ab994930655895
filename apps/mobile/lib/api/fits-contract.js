import { routes } from '@tachomira/contract';

/** Whether a saved query holds what this version of the app would accept from the server. */
export function fitsContract({ queryKey: [path, { paged }], state: { data } }) {
    const route = Object.values(routes).find(
        (each) => each.method === 'GET' && each.path === path,
    );
    const replies = paged ? data.pages : [data];

    return replies.every((reply) => route?.reply.safeParse(reply).success);
}
