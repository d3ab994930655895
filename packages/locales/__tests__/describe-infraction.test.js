import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    EXPLANATION_NOTES,
    PERIOD_REASONS,
    RULE_CODES,
} from '@tachomira/hours';
import {
    LANGUAGES,
    createFormat,
    createI18n,
    describeInfraction,
} from '../index.js';

const FINDING = {
    measuredMinutes: 285,
    limitMinutes: 270,
    severity: 'minor',
    euCategory: 'MI',
};

function describe(ruleCode, { language = 'en', own }) {
    const { t } = createI18n(language);
    const format = createFormat({ language, t });
    return {
        format,
        ...describeInfraction({ ...FINDING, ruleCode }, { t, format, own }),
    };
}

test('an infraction reads as one plain sentence with its source', () => {
    const words = describe('continuous_driving', { own: true });
    assert.equal(words.title, 'Break taken too late');
    assert.equal(words.figures, '4:45 of 4:30');
    assert.equal(
        words.sentence,
        'You drove 4 h 45 min without a full break. The limit is 4 h 30 min.',
    );
    assert.equal(
        words.source,
        'Regulation 561/2006, Article 7. EU category: minor.',
    );
});

test('every rule stresses its figure and names its limit, in every language', () => {
    for (const language of LANGUAGES) {
        for (const ruleCode of RULE_CODES) {
            for (const own of [true, false]) {
                const { format, sentence, sentenceParts } = describe(ruleCode, {
                    language,
                    own,
                });
                assert.equal(sentenceParts[1], format.duration(285), sentence);
                assert.ok(sentence.includes(format.duration(270)), sentence);
            }
        }
    }
});

test('the texts cover exactly the reasons and notes that the engine gives', () => {
    const { t } = createI18n();
    const keysOf = (key) => Object.keys(t(key, { returnObjects: true })).sort();
    assert.deepEqual(keysOf('rules.reasons'), [...PERIOD_REASONS].sort());
    assert.deepEqual(keysOf('rules.notes'), [...EXPLANATION_NOTES].sort());
});
