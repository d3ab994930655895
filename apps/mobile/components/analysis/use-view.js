import { useMembership } from '../../lib/session';
import { viewFromParams } from './view-params';

/** What a screen's `params` choose: the `view`, its `timeZone`, and its `days` as the API takes them. */
export function useView(params) {
    const { company } = useMembership();
    const view = viewFromParams(params);
    const tz = view.isUtc ? 'UTC' : undefined;
    return {
        view,
        timeZone: tz ?? company.timeZone,
        days: { from: view.from, to: view.to, tz },
    };
}
