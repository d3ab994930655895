import { LIMITS } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../design-system';
import { AnswerSheet, useGapQuestion } from './answer-sheet';

/** A night with the card out joins two days into one, and so takes away the time that is left. */
const missingNight = ({ recordGaps, left }) =>
    recordGaps.findLast(
        ({ start, end }) =>
            end - start >= LIMITS.firstRestPart &&
            start >= (left.lastDailyRest?.end ?? 0),
    );

/** Asks about the unknown time that the figures hang on, if there is any. */
export function GapQuestion({ outlook }) {
    const { t } = useTranslation();
    const questionAbout = useGapQuestion(outlook);
    const [asked, setAsked] = useState(null);
    const { longHole, left } = outlook;
    const night = missingNight(outlook);
    const gap = left.restInGap.daily_rest
        ? (night ?? longHole)
        : (longHole ?? night);

    return (
        <>
            {gap && (
                <Banner
                    action={{
                        label: t('home.log.gap.answer'),
                        onPress: () => setAsked(gap),
                    }}
                    icon="circle-question-mark"
                    title={questionAbout(gap)}
                    tone="brand"
                >
                    {t(
                        gap === longHole
                            ? 'home.log.gap.holdsUp'
                            : 'home.log.gap.notRest',
                    )}
                </Banner>
            )}
            {asked && (
                <AnswerSheet
                    gap={asked}
                    onClose={() => setAsked(null)}
                    outlook={outlook}
                />
            )}
        </>
    );
}
