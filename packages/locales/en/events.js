export default {
    tab: 'Events',
    groups: {
        tampering: 'Possible tampering',
        overspeed: 'Overspeeding',
        event: 'Other events',
        fault: 'Faults',
    },
    types: {
        power_cut: {
            title: 'Power cut',
            text: 'The tachograph or its motion sensor lost power, so driving may have gone unrecorded. A flat or disconnected battery does this, and so does a pulled fuse. Ask why, and keep any repair invoice.',
        },
        motion_conflict: {
            title: 'Motion signals disagreed',
            text: 'The motion sensor and a second source disagreed about the vehicle’s movement. A tow or a crossing without the ferry/train sign can cause this, and so can a magnet on the sensor. Ask why, and have the sensor checked if it repeats.',
        },
        motion_data_error: {
            title: 'Motion sensor signal lost',
            text: 'The signal from the motion sensor stopped or could not be trusted. A worn cable does this, and so does unplugging the sensor. Have a workshop check the cable and its seals.',
        },
        gnss_anomaly: {
            title: 'Satellite signal not trusted',
            text: 'The tachograph found its satellite signal jammed or false. The cause may be outside the vehicle or a device in it. Ask the driver where it happened.',
        },
        unit_security: {
            title: 'Security breach in the tachograph',
            text: 'The tachograph found something that could be an attempt to interfere with it. A failing card or part can cause this too. Have an approved workshop check it.',
        },
        sensor_security: {
            title: 'Security breach in the motion sensor',
            text: 'The motion sensor reported something that could be an attempt to interfere with it. Have an approved workshop check the sensor and its seals.',
        },
        overspeed: {
            title: 'Driving too fast',
            text: 'The vehicle went faster than the limit set in its tachograph for more than a minute. Take it up with the driver, and have the speed limiter checked if it happens on level roads.',
        },
        driving_without_card: {
            title: 'Moved without a proper card',
            text: 'The vehicle moved with no valid driver card in the driver’s slot, or with a card in the other slot that does not allow driving.',
        },
        insertion_while_driving: {
            title: 'Card inserted while moving',
            text: 'A card went in after the vehicle had set off. It must be in before the vehicle moves.',
        },
        invalid_card: {
            title: 'Invalid card inserted',
            text: 'The tachograph refused a card that was expired, not yet valid, replaced or faulty. Check the card’s dates, and clean its chip.',
        },
        card_conflict: {
            title: 'Two cards in conflict',
            text: 'The slots held two cards that may not be used together, such as a driver card and a workshop card.',
        },
        card_not_closed: {
            title: 'Card not taken out properly',
            text: 'The card came out before the tachograph had finished writing to it. Check the driver’s record for a gap at this time.',
        },
        time_overlap: {
            title: 'Clocks of two tachographs differ',
            text: 'By the clock, the card went in before it last came out. One of the two tachographs has the wrong time, which a workshop can set.',
        },
        time_conflict: {
            title: 'Tachograph clock is off',
            text: 'The tachograph’s clock differed from satellite time. Have a workshop check it if this repeats.',
        },
        no_position: {
            title: 'No satellite position',
            text: 'The tachograph had no position for over three hours of driving. Check that nothing covers it or its aerial.',
        },
        gnss_error: {
            title: 'Satellite receiver did not answer',
            text: 'The tachograph could not reach its satellite receiver for over 20 minutes of driving. Have a workshop check the connection.',
        },
        radio_error: {
            title: 'Roadside radio did not answer',
            text: 'The tachograph could not reach the small radio by which officers screen passing vehicles. Have a workshop check the connection.',
        },
        unit_fault: {
            title: 'Tachograph fault',
            text: 'Part of the tachograph failed. An approved workshop must repair a faulty one as soon as possible, and on the way if the vehicle cannot be back within a week. Until then, the driver writes down whatever is not recorded.',
        },
        card_fault: {
            title: 'Card fault',
            text: 'A card failed while in use. If the card itself is faulty, the driver must apply for a new one within 7 days, and make printouts meanwhile.',
        },
        other: {
            title: 'Event with no standard meaning',
            text: 'A workshop can look this code up in the maker’s manual.',
        },
    },
    // Closer titles for some codes, in hexadecimal (Appendix 1, 2.70).
    codes: {
        x11: 'Motion sensor not recognised',
        x12: 'Card not recognised as genuine',
        x13: 'Motion sensor swapped',
        x17: 'Tachograph case opened',
        x24: 'Motion sensor case opened',
        x31: 'Fault inside the tachograph',
        x32: 'Printer fault',
        x33: 'Display fault',
        x34: 'Download fault',
        x35: 'Motion sensor fault',
    },
    speed: '{{speed}}\u00a0km/h',
    seconds: '{{seconds}}\u00a0s',
    notEnded: 'No end recorded',
    facts: {
        lasted: 'Lasted',
        topSpeed: 'Top speed',
        averageSpeed: 'Average speed',
        code: 'Code for a workshop',
    },
    noCard: 'No card inserted',
    more: 'Show more events',
    showAll: 'Show events of all dates',
    showingAll: 'These are the events of all dates.',
    showRange: 'Only the chosen days',
    empty: {
        title: 'No events or faults',
        range: 'The files hold no event, fault or overspeeding in these days.',
        all: 'The files hold no event, fault or overspeeding at all.',
    },
};
