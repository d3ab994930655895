import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, hasLargeText, Icon, Text, Touchable } from '../design-system';
import { ANSWERS } from './lessons';
import { Prose } from './prose';
import { useProgress } from './use-progress';

const LOOKS = {
    open: { frame: 'border-line hover:bg-alt', icon: 'circle', color: 'muted' },
    right: { frame: 'border-ok bg-ok/10', icon: 'circle-check', color: 'ok' },
    wrong: { frame: 'border-bad bg-bad/10', icon: 'circle-x', color: 'bad' },
};

function Answer({ state, onPress, children }) {
    const { frame, icon, color } = LOOKS[state];

    return (
        <Touchable
            role="radio"
            aria-checked={state !== 'open'}
            onPress={onPress}
            className={`min-h-12 flex-row items-center gap-3 rounded-md border px-3.5 py-2.5 ${frame}`}
        >
            {!hasLargeText() && <Icon name={icon} color={color} />}
            <Prose className="min-w-0 flex-1">{children}</Prose>
        </Touchable>
    );
}

function Question({ texts, right, chosen, onChoose }) {
    const { t } = useTranslation();
    const result = chosen === right ? 'right' : 'wrong';

    return (
        <View className="gap-2.5">
            <Prose variant="strong">{t(`${texts}.text`)}</Prose>
            <View>
                <View
                    role="radiogroup"
                    aria-label={t(`${texts}.text`)}
                    className="gap-2"
                >
                    {ANSWERS.map((answer) => (
                        <Answer
                            key={answer}
                            state={answer === chosen ? result : 'open'}
                            onPress={() => onChoose(answer)}
                        >
                            {t(`${texts}.${answer}`)}
                        </Answer>
                    ))}
                </View>
                <View aria-live="polite">
                    {chosen && (
                        <Text
                            variant="strong"
                            tone={LOOKS[result].color}
                            className="mt-3"
                        >
                            {t(`learn.quiz.${result}`)}
                        </Text>
                    )}
                    {result === 'right' && <Prose>{t(`${texts}.why`)}</Prose>}
                </View>
            </View>
        </View>
    );
}

/** A lesson's questions. Getting them all right finishes the lesson. */
export function Quiz({ lesson }) {
    const { t } = useTranslation();
    const { finish } = useProgress();
    const [choices, setChoices] = useState({});
    const questions = Object.entries(lesson.questions);

    function choose(question, answer) {
        const next = { ...choices, [question]: answer };
        setChoices(next);
        if (questions.every(([id, right]) => next[id] === right)) {
            finish(lesson.id);
        }
    }

    return (
        <Card title={t('learn.quiz.title')}>
            <View className="gap-6">
                {questions.map(([id, right]) => (
                    <Question
                        key={id}
                        texts={`learn.lessons.${lesson.id}.questions.${id}`}
                        right={right}
                        chosen={choices[id]}
                        onChoose={(answer) => choose(id, answer)}
                    />
                ))}
            </View>
        </Card>
    );
}
