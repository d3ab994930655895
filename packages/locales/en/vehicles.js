export default {
    vehicle: 'Vehicle',
    add: 'Add vehicle',
    edit: 'Edit vehicle',
    search: 'Plate, VIN or serial number',
    details: 'Details',
    plate: 'Plate',
    vin: 'VIN',
    serial: 'Tachograph serial number',
    lastCalibration: 'Last calibration',
    unknown: 'Not known yet',
    empty: {
        title: 'No vehicles yet',
        text: 'Add a vehicle, or upload the vehicle files you already have. Plate, VIN and calibration are taken from the files.',
    },
    noMatch: {
        title: 'No vehicle found',
        text: 'Try part of a plate or VIN, or another filter.',
    },
    form: {
        vinHint: '17 characters, field E on the registration certificate.',
        serialHint: 'Optional. It fills in from the first file.',
        calibrationHint:
            'The date on the workshop’s plaque. Left empty, it fills in from the first file.',
        calibrationInFiles:
            'The vehicle’s files say {{date}}. The later date counts.',
    },
    download: {
        title: 'Vehicle download',
        duty: 'The tachograph must be downloaded at least every 3 months. Insert the company card, download every day since the last time, and upload the file.',
    },
    calibration: {
        title: 'Record a calibration',
        duty: 'An approved workshop must inspect and calibrate the tachograph every 2 years. Enter the date once that is done.',
    },
    missing: {
        title: 'Missing days',
        count_one: '{{count}} day missing',
        count_other: '{{count}} days missing',
        days_one: '{{count}} day',
        days_other: '{{count}} days',
        between: 'Between this vehicle’s files',
        remedy: 'No file holds these days. Download them from the tachograph, which keeps about a year, and upload the file. The dates are in UTC, as on the tachograph.',
    },
    retire: {
        action: 'Delete vehicle',
        title: 'Delete {{name}}?',
        goes: 'Its place in the list, its download and calibration deadlines, and their reminders.',
        stays: 'Its files and the drivers’ activities in them, since the law requires 12 months of records. You can bring it back at any time.',
        done: '{{name}} is deleted',
    },
    retired: {
        count_one: '{{count}} deleted vehicle',
        count_other: '{{count}} deleted vehicles',
        since: 'Deleted {{date}}',
    },
};
