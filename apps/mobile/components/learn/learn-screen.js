import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import {
    Badge,
    ListRow,
    RowCard,
    Screen,
    SplitView,
    useIsCramped,
    useIsWide,
} from '../design-system';
import { Illustration } from './illustrations';
import { LegalReminder } from './legal-reminder';
import { LessonView } from './lesson-view';
import { LESSONS, findLesson } from './lessons';
import { useProgress } from './use-progress';

function LessonList({ selectedId, onOpen }) {
    const { t } = useTranslation();
    const { finished } = useProgress();
    const isCramped = useIsCramped();

    return (
        <Screen
            eyebrow={t('learn.eyebrow')}
            title={t('learn.title')}
            action={
                <Badge
                    tone={finished.length === LESSONS.length ? 'ok' : 'neutral'}
                >
                    {t('learn.progress', {
                        done: finished.length,
                        total: LESSONS.length,
                    })}
                </Badge>
            }
        >
            <LegalReminder />
            <RowCard>
                {LESSONS.map(({ id }) => (
                    <ListRow
                        key={id}
                        leading={
                            !isCramped && (
                                <Illustration
                                    lessonId={id}
                                    variant="thumbnail"
                                />
                            )
                        }
                        title={t(`learn.lessons.${id}.title`)}
                        subtitle={t(`learn.lessons.${id}.summary`)}
                        trailing={
                            finished.includes(id) ? (
                                <Badge tone="ok" icon="check">
                                    {t('learn.done')}
                                </Badge>
                            ) : undefined
                        }
                        selected={id === selectedId}
                        onPress={() => onOpen(id)}
                    />
                ))}
            </RowCard>
        </Screen>
    );
}

export default function LearnScreen({ route, navigation }) {
    const open = useOpenScreen();

    if (!useIsWide()) {
        return (
            <LessonList onOpen={(lessonId) => open('Lesson', { lessonId })} />
        );
    }

    const lesson = findLesson(route.params?.lesson) ?? LESSONS[0];
    const select = (id) => navigation.setParams({ lesson: id });

    return (
        <SplitView
            list={<LessonList selectedId={lesson.id} onOpen={select} />}
            detail={
                <LessonView key={lesson.id} lesson={lesson} onOpen={select} />
            }
        />
    );
}
