import { joinFacts } from '../design-system';
import { infractionsSince } from '../fleet/infraction-range';
import { DEADLINE_ICONS, dueFacts, dueText, expiryDeadline } from '../roster';

const SUBJECT_SCREENS = {
    driver: (driverId, params) => ['Driver', { driverId, ...params }],
    vehicle: (vehicleId, params) => ['Vehicle', { vehicleId, ...params }],
    file: (fileId) => ['File', { fileId }],
};

export const subjectOf = ({ subjectType, subjectId }, params) =>
    SUBJECT_SCREENS[subjectType](subjectId, params);

function deadlines(kind, tab, sheet) {
    const inState = (state) => ({
        icon: DEADLINE_ICONS[kind],
        all: [tab, { filter: state }],
        describe: (item, words) => ({
            text: dueFacts({ ...item, kind }, words),
            deadline: { ...item, state },
            fix: subjectOf(item, { sheet }),
        }),
    });

    return {
        [`${kind}_overdue`]: inState('overdue'),
        [`${kind}_due_soon`]: inState('due_soon'),
    };
}

const files = (icon, filter) => ({
    icon,
    all: ['Files', { filter }],
    describe: (item, { t, format }) => ({
        text: t(`attention.files.${filter}`, { date: format.date(item.at) }),
        fix: subjectOf(item),
    }),
});

const REMOTE_SOURCES = ['SettingsSection', { section: 'remote' }];
const DELETION_LOG = ['Files', { filter: 'deleted' }];

/**
 * How each kind that the server reports is shown. `describe(item, { t, format })` gives a row's
 * `text`, its `deadline` if it has one, and its `fix`. `fix` and `all` are `[screen, params]`.
 * With `needsNoName`, the only driver of a company is not told their own name.
 */
export const KINDS = {
    ...deadlines('card_download', 'Fleet', 'card'),
    ...deadlines('vu_download', 'Vehicles', 'download'),
    ...deadlines('calibration', 'Vehicles', 'calibration'),
    card_expiry: {
        icon: DEADLINE_ICONS.card_expiry,
        all: ['Fleet', { filter: 'expiring' }],
        describe: (item, words) => ({
            text: dueText(expiryDeadline(item), words),
            deadline: expiryDeadline(item),
            fix: subjectOf(item, { sheet: 'card' }),
        }),
    },
    open_infractions: {
        icon: 'triangle-alert',
        all: ['Fleet', { filter: 'infractions' }],
        needsNoName: true,
        describe: (item, { t, format, isSolo }) => ({
            text: t('fleet.openInfractions', { count: item.count }),
            fix: [
                isSolo ? 'Analysis' : 'Driver',
                {
                    driverId: item.subjectId,
                    ...infractionsSince(item.at, format),
                },
            ],
        }),
    },
    missing_days: {
        icon: 'circle-dashed',
        all: ['Vehicles', { filter: 'missing_days' }],
        describe: (item, { t }) => ({
            text: t('vehicles.missing.count', { count: item.count }),
            fix: subjectOf(item, { sheet: 'missing' }),
        }),
    },
    remote_silent: {
        icon: 'cloud-download',
        all: REMOTE_SOURCES,
        describe: ({ at }, { t, format }) => ({
            text: at
                ? t('attention.remote.since', { date: format.date(at) })
                : t('attention.remote.never'),
            fix: REMOTE_SOURCES,
        }),
    },
    files_not_valid: {
        ...files('shield-alert', 'untrusted'),
        needsNoName: true,
    },
    files_failed: files('circle-x', 'failed'),
    files_unassigned: files('file-text', 'unassigned'),
    files_deleted: {
        icon: 'trash-2',
        all: DELETION_LOG,
        describe: ({ at, by, count }, { t, format }) => ({
            text: joinFacts(
                t('attention.files.deleted', {
                    name: by || t('analysis.formerMember'),
                    date: format.date(at),
                }),
                count > 0 && t('files.deletions.infractions', { count }),
            ),
            fix: DELETION_LOG,
        }),
    },
};
