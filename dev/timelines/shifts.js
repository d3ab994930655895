// The parts of a working week. Each is a list of steps: `{ type, minutes, ...flags }`.

const LONGEST_STINT = 265;
const DRIVING_BETWEEN_SHORT_STOPS = 30;

const step = (type, minutes, flags) => ({ type, minutes, ...flags });

export const minutesOf = (steps, type) =>
    steps
        .filter((one) => !type || one.type === type)
        .reduce((sum, { minutes }) => sum + minutes, 0);

/** Driving broken by the lights, queues and gates that a tachograph records. */
function drive(random, minutes, shortStopRate) {
    const steps = [];
    let left = minutes;
    while (shortStopRate > 0) {
        const longest = (2 * DRIVING_BETWEEN_SHORT_STOPS) / shortStopRate;
        const leg = random.between(1, Math.ceil(longest));
        if (leg >= left) break;
        steps.push(
            step('driving', leg),
            step(random.pick(['work', 'work', 'rest']), random.between(1, 3)),
        );
        left -= leg;
    }
    return [...steps, step('driving', left)];
}

/** Driving up to a break, often with a delivery or a wait at a ramp on the way. */
function stint(random, minutes, shortStopRate, stop) {
    if (!stop) return drive(random, minutes, shortStopRate);
    const before = Math.round((minutes * random.between(30, 70)) / 100);
    return [
        ...drive(random, before, shortStopRate),
        stop,
        ...drive(random, minutes - before, shortStopRate),
    ];
}

function stintLengths(random, driving, lateBreak) {
    const first = lateBreak
        ? random.between(275, 345)
        : random.between(215, LONGEST_STINT);
    if (driving < first + 20)
        return [lateBreak ? first : Math.min(first, driving)];
    const left = driving - first;
    if (left <= LONGEST_STINT) return [first, left];
    const second = Math.min(LONGEST_STINT, Math.round(left * 0.65));
    return [first, second, left - second];
}

export function soloShift(
    random,
    { driving, lateBreak, splitsBreak, shortStopRate },
) {
    const [first, ...later] = stintLengths(random, driving, lateBreak);
    const delivery = () => step('work', random.between(15, 35));
    const firstStop = splitsBreak
        ? step('rest', random.between(16, 22))
        : random.pick([
              null,
              delivery(),
              step('available', random.between(15, 40)),
          ]);

    return [
        step('work', random.between(8, 20)),
        ...stint(random, first, shortStopRate, firstStop),
        ...later.flatMap((minutes, index) => [
            step(
                'rest',
                (splitsBreak && index === 0 ? 30 : 45) + random.between(1, 9),
            ),
            ...stint(random, minutes, shortStopRate, index === 0 && delivery()),
        ]),
        step('work', random.between(5, 15)),
    ];
}

/** Two drivers take turns, and the one not driving is recorded as available. */
export function crewShift(random, { driving, shortStopRate }) {
    const turn = Math.min(LONGEST_STINT, Math.floor(driving / 2));
    return [
        step('work', random.between(10, 20)),
        ...drive(random, turn, shortStopRate),
        step('available', random.between(200, 260)),
        ...drive(random, turn, shortStopRate),
        step('available', random.between(120, 240)),
        step('work', random.between(5, 15)),
    ].map((one) => ({ ...one, crew: true }));
}

/** Eleven hours or more in all, broken only by boarding and leaving. */
export const ferryNight = (random) => [
    step('rest', random.between(100, 150)),
    step('driving', random.between(6, 14)),
    step('rest', random.between(470, 520), { ferry: true }),
    step('driving', random.between(6, 14)),
    step('rest', random.between(95, 130)),
];

/** At home the card is out, and the time between is entered by hand, or not. */
export function timeOff(random, minutes, { atHome, forgotten }) {
    if (!atHome && !forgotten) return [step('rest', minutes)];
    const cardIn = random.between(2, 9);
    return [
        step('rest', cardIn),
        step(forgotten ? 'unknown' : 'rest', minutes - cardIn, {
            manual: true,
        }),
    ];
}
