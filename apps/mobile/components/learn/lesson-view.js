import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
    Button,
    Card,
    Screen,
    StatRow,
    StatTile,
    Text,
    useFormat,
} from '../design-system';
import { TimelineLegend } from '../timeline';
import { typesShownIn } from './examples';
import { Illustration } from './illustrations';
import { ModeSign } from './illustrations/mode-sign';
import { LESSONS } from './lessons';
import { Prose } from './prose';
import { Quiz } from './quiz';
import { WorkedExample } from './worked-example';

function Section({ lessonId, section: { id, mode, examples } }) {
    const { t } = useTranslation();
    const texts = `learn.lessons.${lessonId}.sections.${id}`;

    return (
        <Card>
            <View className="flex-row items-center gap-2.5">
                {mode && <ModeSign mode={mode} />}
                <Prose variant="heading" level={2} className="min-w-0 flex-1">
                    {t(`${texts}.title`)}
                </Prose>
            </View>
            <Prose>{t(`${texts}.text`)}</Prose>
            {examples?.map((example) => (
                <WorkedExample key={example} id={example} />
            ))}
            {examples && <TimelineLegend types={typesShownIn(examples)} />}
        </Card>
    );
}

export function LessonView({ lesson, onBack, onOpen }) {
    const { t } = useTranslation();
    const format = useFormat();
    const number = LESSONS.indexOf(lesson) + 1;
    const next = LESSONS[number];

    return (
        <Screen
            eyebrow={t('learn.position', { number, total: LESSONS.length })}
            title={t(`learn.lessons.${lesson.id}.title`)}
            onBack={onBack}
        >
            <Illustration lessonId={lesson.id} />
            {lesson.figures && (
                <StatRow>
                    {Object.entries(lesson.figures).map(([name, minutes]) => (
                        <StatTile
                            key={name}
                            label={t(
                                `learn.lessons.${lesson.id}.figures.${name}`,
                            )}
                            value={format.duration(minutes)}
                        />
                    ))}
                </StatRow>
            )}
            {lesson.sections.map((section) => (
                <Section
                    key={section.id}
                    lessonId={lesson.id}
                    section={section}
                />
            ))}
            <Quiz lesson={lesson} />
            <View className="px-1 py-1.5">
                {lesson.sources.map(({ kind, act, parts }) => (
                    <Text key={act} variant="caption">
                        {t(`learn.sources.${kind}`, { act, parts })}
                    </Text>
                ))}
            </View>
            {next && (
                <Button icon="arrow-right" onPress={() => onOpen(next.id)}>
                    {t('learn.next')}
                </Button>
            )}
            {!next && onBack && (
                <Button onPress={onBack}>{t('common.done')}</Button>
            )}
        </Screen>
    );
}
