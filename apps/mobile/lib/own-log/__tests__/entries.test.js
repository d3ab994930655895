import {
    answerGap,
    correctEntry,
    earliestStart,
    removeEntry,
    switchActivity,
} from '../entries';
import { entry, MID_SHIFT, READ, recordOf } from './shift';

const LOG = [
    entry('driving', 10, 60),
    entry('work', 60, 90),
    entry('rest', 90),
];

test('a wrong tap that is put right within the minute leaves no trace', () => {
    const slipped = switchActivity(LOG, 'driving', READ + 100);

    expect(slipped.slice(2)).toEqual([
        entry('rest', 90, 100),
        entry('driving', 100),
    ]);
    expect(switchActivity(slipped, 'rest', READ + 100)).toEqual(LOG);
});

test('removing a tap lets the activity before it go on', () => {
    expect(removeEntry(LOG, LOG[2])).toEqual([LOG[0], entry('work', 60)]);
    expect(removeEntry(LOG, LOG[1])).toEqual([
        entry('driving', 10, 90),
        LOG[2],
    ]);
    expect(removeEntry(LOG, LOG[0])).toEqual(LOG.slice(1));
});

test('moving a start moves the end of the entry before', () => {
    expect(correctEntry(LOG, LOG[1], entry('available', 45))).toEqual([
        entry('driving', 10, 45),
        entry('available', 45, 90),
        LOG[2],
    ]);
    expect(correctEntry(LOG, LOG[1], entry('rest', 70))).toEqual([
        entry('driving', 10, 70),
        entry('rest', 70),
    ]);
});

test('a start cannot move into the record, or past the entry before', () => {
    const starts = LOG.map(
        (each) => earliestStart(LOG, each, recordOf(MID_SHIFT)) - READ,
    );

    expect(starts).toEqual([0, 10, 60]);
});

test('an answer that reaches the present keeps running', () => {
    const answer = entry('rest', 0, 60);

    expect(answerGap([], answer, READ + 60)).toEqual([entry('rest', 0)]);
    expect(answerGap([], answer, READ + 90)).toEqual([answer]);
    expect(answerGap([entry('driving', 60)], answer, READ + 60)).toEqual([
        answer,
        entry('driving', 60),
    ]);
});
