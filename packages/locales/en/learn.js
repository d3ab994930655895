export default {
    title: 'Learn',
    eyebrow: 'Two minutes a lesson',
    position: 'Lesson {{number}} of {{total}}',
    progress: '{{done}} of {{total}} done',
    done: 'Done',
    next: 'Next lesson',
    sources: {
        regulation: 'Regulation {{act}}, Art. {{parts}}',
        directive: 'Directive {{act}}, Art. {{parts}}',
        annex: 'Regulation {{act}}, Annex IC, {{parts}}',
    },
    reminder: {
        title: 'Download and analyse on time',
        cardPeriod: 'Every 28 days',
        vehiclePeriod: 'Every 3 months',
        penalty:
            'Missing either deadline brings a serious penalty. The legal maximum for a vehicle is 90 days.',
    },
    verdicts: {
        lawful: 'Within the rules',
        infraction: 'Infraction',
        gap: 'Gap in the record',
    },
    quiz: {
        title: 'Check yourself',
        right: 'That’s right',
        wrong: 'Not quite. Try another answer.',
    },
    about: {
        card: 'About the card',
        'driving-limits': 'About driving limits',
        breaks: 'About breaks',
        rest: 'About rest',
        'manual-entries': 'About manual entries',
        'ferry-and-crew': 'About two drivers',
    },
    lessons: {
        'driving-limits': {
            title: 'The rules on driving time',
            summary: 'Limits for a day, a week and two weeks',
            figures: { day: 'Day', week: 'Week', fortnight: '2\u00a0weeks' },
            sections: {
                scope: {
                    title: 'Who they cover',
                    text: 'Goods vehicles with a maximum permissible mass over 3.5 t, trailer included. On international trips and cabotage, that drops to 2.5 t.\nThe rules also cover vehicles for more than nine people, driver included. Some trades are exempt, and national rules can go further.',
                },
                day: {
                    title: 'Nine hours a day',
                    text: 'Add up all driving between two daily rests. Midnight resets nothing. Twice a week you may drive up to 10 hours.',
                },
                week: {
                    title: 'Weeks come in pairs',
                    text: 'A week runs from Monday 00:00 to Sunday 24:00. Drive at most 56 hours in one, and 90 in any two in a row.',
                },
                work: {
                    title: 'Working time has its own limits',
                    text: 'Driving plus other work may not exceed 60 hours in any week, or 48 a week on average over four months. If you work at night, the limit is 10 hours in 24. National rules vary.',
                },
            },
            questions: {
                fortnight: {
                    text: 'You drove 56 hours last week. How much may you drive this week?',
                    a: '56 hours',
                    b: '45 hours',
                    c: '34 hours',
                    why: 'Two weeks in a row allow 90 hours, and you have used 56.',
                },
            },
        },
        breaks: {
            title: 'Breaks',
            summary: 'When to stop, and how to split a break',
            figures: { driving: 'Driving', whole: 'Break' },
            sections: {
                whole: {
                    title: 'Stop for 45 minutes',
                    text: 'After 4 h 30 min of driving at the latest, take a break of 45 minutes or start a rest. Do no work of any kind in it. The count then starts again.',
                },
                split: {
                    title: 'Or 15 minutes, then 30',
                    text: 'You may split the break in two, in that order only. Start the second part by the time you have driven 4 h 30 min in all.\nOn occasional passenger services, any two parts of 15 minutes or more that total 45 will do.',
                },
                work: {
                    title: 'Work needs breaks too',
                    text: 'You may not work more than 6 hours without a break, and driving counts as work. A day with 6 to 9 hours of work needs 30 minutes of breaks, and a longer one needs 45. Each must last 15 minutes or more.',
                },
            },
            questions: {
                second: {
                    text: 'You took a 25-minute break. How long must the second part be?',
                    a: '20 minutes',
                    b: '30 minutes',
                    c: '45 minutes',
                    why: 'In goods transport the second part is at least 30 minutes, even after a longer first part.',
                },
            },
        },
        rest: {
            title: 'Daily and weekly rest',
            summary: 'How long to rest, and by when',
            figures: { daily: 'Daily rest', weekly: 'Weekly rest' },
            sections: {
                daily: {
                    title: 'Eleven hours in every 24',
                    text: 'The 24 hours start when your last daily or weekly rest ends, and only rest inside them counts.\nYou may split a regular daily rest into 3 hours and then 9. Three times between weekly rests, you may take a reduced one of 9 hours.',
                },
                weekly: {
                    title: 'A weekly rest within six days',
                    text: 'Start it no later than six 24-hour periods after the last one ended. A regular weekly rest lasts 45 hours or more, and you may not spend it in the vehicle. If you need a room, your employer pays.',
                },
                reduced: {
                    title: 'Make up for a reduced one',
                    text: 'Any two weeks in a row need two weekly rests, and one may be reduced to 24 hours. Add the missing hours, in one piece, to a rest of 9 hours or more by the end of the third week after.',
                },
            },
            questions: {
                latest: {
                    text: 'Your day starts at 06:00 and you have no reduction left. By when must an unbroken daily rest start?',
                    a: '19:00',
                    b: '21:00',
                    c: '24:00',
                    why: 'All 11 hours must fit in before 06:00 the next day.',
                },
                owed: {
                    text: 'You reduce your weekly rest to 30 hours. What do you owe?',
                    a: 'Nothing',
                    b: '15 hours, in parts if I like',
                    c: '15 hours in one piece',
                    why: 'It was 15 hours short of 45, and compensation is taken whole.',
                },
            },
        },
        card: {
            title: 'Your driver card',
            summary: 'Using it, downloading it, losing it',
            sections: {
                use: {
                    title: 'One card, and only yours',
                    text: 'Insert it when you take over the vehicle and leave it in until your working day ends. Never use someone else’s card, or one that is faulty or has expired.',
                },
                country: {
                    title: 'Enter the country',
                    text: 'Enter or confirm it when your working day starts and ends.\nAfter a border, stop at the nearest possible place and enter the new country. A version 2 smart tachograph records the crossing by itself.',
                },
                download: {
                    title: 'Download it every 28 days',
                    text: 'A full card writes over its oldest days. Downloading makes a copy and erases nothing. The company must keep the files for at least 12 months.',
                },
                renew: {
                    title: 'Renew it early',
                    text: 'A card lasts five years at most. Apply for the next at least 15 working days before it expires.',
                },
                lost: {
                    title: 'Lost, stolen or faulty',
                    text: 'Report a loss or theft to the authorities, and hand a faulty card in. Apply for a new one within 7 calendar days.',
                },
                without: {
                    title: 'Until the new one comes',
                    text: 'With proof of the loss, theft or fault, you may drive for 15 calendar days, or longer only to return to base. This does not cover an expired card.\nMake a printout at the start and end of each journey. Add your name, your card or licence number and any times it lacks, and sign it.',
                },
            },
            questions: {
                lost: {
                    text: 'Your card stops working on a trip. May you drive on?',
                    a: 'No, not until I have a new card',
                    b: 'Yes, for 15 days, with signed printouts',
                    c: 'Yes, with a colleague’s card',
                    why: 'The printouts replace the card. Apply for a new one within 7 days.',
                },
            },
        },
        modes: {
            title: 'The four modes',
            summary: 'Driving, work, availability and rest',
            sections: {
                driving: {
                    title: 'Driving',
                    text: 'Recorded automatically when the vehicle moves. You set the other three, so check the display at every stop.',
                },
                work: {
                    title: 'Other work',
                    text: 'Loading, checks, refuelling, paperwork, and any work for another employer. The tachograph switches to it when the vehicle stops.',
                },
                available: {
                    title: 'Availability',
                    text: 'Waiting whose length you know beforehand, or sitting beside the driver while the vehicle moves. A wait of unknown length is work.\nWhen you drive alone, Tachomira never counts availability as a break.',
                },
                rest: {
                    title: 'Break or rest',
                    text: 'Time that is yours alone. Annual leave and sick leave go under this sign too.',
                },
            },
            questions: {
                loading: {
                    text: 'You supervise the loading of your trailer. Which mode is right?',
                    a: 'Other work',
                    b: 'Availability',
                    c: 'Break or rest',
                    why: 'Supervising is work, even if you lift nothing.',
                },
            },
        },
        'manual-entries': {
            title: 'Manual entries',
            summary: 'Accounting for time with the card out',
            sections: {
                gap: {
                    title: 'A gap is not rest',
                    text: 'While your card is out of the tachograph, it records nothing. You must enter that time yourself, or you cannot show that you rested.',
                },
                enter: {
                    title: 'Fill it in when you insert the card',
                    text: 'The tachograph shows when the card was taken out and offers a manual entry. Accept, enter each period of rest, work or availability up to now, then confirm before you move off.',
                },
                missed: {
                    title: 'If you missed it',
                    text: 'You cannot add the entry to the card later, and an officer may count the gap as an infraction.\nTo account for the time, make a printout before you drive, write on it what you did and when, and sign it. Carry it for 56 days.',
                },
            },
            questions: {
                holiday: {
                    text: 'You are back from a week’s holiday. What do you enter?',
                    a: 'Nothing',
                    b: 'Availability',
                    c: 'Rest',
                    why: 'Leave is entered as rest. With no entry the week stays unknown.',
                },
            },
        },
        'ferry-and-crew': {
            title: 'Ferries and two drivers',
            summary: 'Two cases where rest works differently',
            sections: {
                ferry: {
                    title: 'On a ferry or train',
                    text: 'You may interrupt a regular daily rest or a reduced weekly rest twice, for one hour in all, but never a reduced daily rest. You need a sleeper cabin, bunk or couchette. Set the ferry/train sign as well as rest.\nTo interrupt a regular weekly rest, you need a sleeper cabin and a journey scheduled for 8 hours or more.',
                },
                crew: {
                    title: 'With two drivers',
                    text: 'Each of you needs 9 hours of rest within 30 hours, with the vehicle standing still. Both must be on board for all driving after the first hour.\nYou may take a 45-minute break while the other drives, if you do not help. When you swap seats, swap the cards too.',
                },
            },
            questions: {
                moves: {
                    text: 'During a ferry rest you move the lorry three times, for 5 minutes each. Is that allowed?',
                    a: 'Yes, it is under one hour',
                    b: 'No, twice is the most',
                    c: 'No, a rest may never be interrupted',
                    why: 'Both limits apply: two interruptions, and one hour in all.',
                },
            },
        },
        roadside: {
            title: 'A roadside stop',
            summary: 'What to show, and how to explain',
            sections: {
                show: {
                    title: 'What to have with you',
                    text: 'Your driver card, and all manual records, printouts and record sheets for today and the previous 56 days. Keep spare paper for the printer.',
                },
                explain: {
                    title: 'If you had to go over a limit',
                    text: 'If road safety allows, you may go over to reach a suitable stopping place, but only as far as the safety of people, vehicle or load requires.\nWrite the reason on a printout as soon as you arrive. The record still shows an infraction, and the officer weighs your note.',
                },
                app: {
                    title: 'Check yourself first',
                    text: 'Roadside check on Home shows your infractions and gaps, even offline, and in the officer’s language. It does not replace your card or printouts.',
                },
            },
            questions: {
                note: {
                    text: 'A crash blocks the road and you reach a lay-by 20 minutes late. When do you write down why?',
                    a: 'As soon as I have stopped',
                    b: 'At the end of the week',
                    c: 'When an officer asks',
                    why: 'The note is due on arrival at the stopping place at the latest.',
                },
            },
        },
    },
    examples: {
        extendedDay: '10 hours of driving, for the first time this week.',
        thirdExtension: 'The same day, for the third time this week.',
        wholeBreak:
            '4 h 30 min of driving, a 45-minute break, then more driving.',
        splitBreak: '15 minutes, then 30. The count starts again.',
        splitReversed: '30 minutes, then 15. The count keeps running.',
        fullRest: 'Work from 06:00 to 19:00, then 11 hours of rest.',
        lateRest:
            'Work from 06:00 to 22:00. The rest lasts 11 hours, but only 8 fall inside the 24.',
        stopOnRest: 'A 45-minute stop with the mode set to rest.',
        stopOnWork: 'The same stop, left on other work, is not a break.',
        nightUnknown: 'The card was out overnight, and nothing was entered.',
        nightEntered: 'The same night, entered as rest the next morning.',
        ferryRest:
            '11 hours of rest in three parts, with 20 minutes to board and 20 to leave.',
        crewDay:
            'One driver’s turns in an 18-hour shift, then 9 hours of rest.',
        blockedRoad:
            'The road was blocked, and the break came 20 minutes late.',
    },
};
