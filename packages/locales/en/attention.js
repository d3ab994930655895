export default {
    verdict: {
        overdue_one: '{{count}} deadline overdue',
        overdue_other: '{{count}} deadlines overdue',
        dueSoon_one: '{{count}} due soon',
        dueSoon_other: '{{count}} due soon',
        drivers_one: '{{count}} driver',
        drivers_other: '{{count}} drivers',
        vehicles_one: '{{count}} vehicle',
        vehicles_other: '{{count}} vehicles',
        clear: 'All clear',
        empty: 'Deadlines start with your first driver or vehicle.',
    },
    tones: { bad: 'Act now', soon: 'Look at soon' },
    next: 'Next deadlines',
    andMore: '{{names}} and {{number}} more',
    kinds: {
        card_download_overdue: 'Card downloads overdue',
        vu_download_overdue: 'Vehicle downloads overdue',
        calibration_overdue: 'Calibrations overdue',
        open_infractions: 'Drivers with open infractions',
        files_not_valid: 'Files with no valid signature',
        files_deleted: 'Files deleted by drivers',
        card_download_due_soon: 'Card downloads due soon',
        vu_download_due_soon: 'Vehicle downloads due soon',
        calibration_due_soon: 'Calibrations due soon',
        card_expiry: 'Cards to renew',
        missing_days: 'Vehicles with missing days',
        remote_silent: 'Silent remote sources',
        files_failed: 'Files that could not be read',
        files_unassigned: 'Unassigned files',
    },
    files: {
        untrusted:
            'File of {{date}} has no valid signature. Download it again.',
        failed: 'File of {{date}} could not be read',
        unassigned: 'File of {{date}} is not assigned yet',
        deleted: '{{name}} deleted a file on {{date}}',
    },
    remote: {
        since: 'Remote source has sent nothing since {{date}}',
        never: 'Remote source has never sent a file',
    },
    steps: {
        title: 'First steps',
        upload: {
            title: 'Bring in the files you have',
            text: 'Single files or a whole ZIP. Drivers and vehicles can be created from them, with nothing to type.',
        },
        driver: {
            title: 'Invite a driver',
            text: 'With a code, they read their own card and see their hours.',
        },
        vehicle: {
            title: 'Add a vehicle',
            text: 'You are reminded before its download and calibration are due.',
        },
    },
};
