export default {
    card_download: {
        missing: 'Card download overdue. No download is on record.',
        overdue: 'Card download overdue. It was due on {{date}}.',
        today: 'Card download due today.',
        ahead_one: 'Card download due tomorrow, {{date}}.',
        ahead_other: 'Card download due in {{count}} days, on {{date}}.',
    },
    vu_download: {
        missing: 'Vehicle download overdue. No download is on record.',
        overdue: 'Vehicle download overdue. It was due on {{date}}.',
        today: 'Vehicle download due today.',
        ahead_one: 'Vehicle download due tomorrow, {{date}}.',
        ahead_other: 'Vehicle download due in {{count}} days, on {{date}}.',
    },
    calibration: {
        missing: 'Calibration overdue. No calibration date is known.',
        overdue: 'Calibration overdue. It was due on {{date}}.',
        today: 'Calibration due today.',
        ahead_one: 'Calibration due tomorrow, {{date}}.',
        ahead_other: 'Calibration due in {{count}} days, on {{date}}.',
    },
    day90: 'The law allows only 90 days, and day 90 is {{date}}.',
};
