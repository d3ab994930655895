import { useTranslation } from 'react-i18next';
import {
    Badge,
    ListRow,
    RowCard,
    Screen,
    SplitView,
    useIsCramped,
    useIsWide,
} from '../design-system';
import { useSelection } from '../navigation/use-selection';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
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
            <UploadQueueBanner />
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

export default function LearnScreen() {
    const { id, select, onBack } = useSelection('Lesson', 'lessonId');
    const first = useIsWide() ? LESSONS[0] : null;
    const lesson = findLesson(id) ?? first;

    return (
        <SplitView
            list={<LessonList selectedId={lesson?.id} onOpen={select} />}
            detail={
                lesson && (
                    <LessonView
                        key={lesson.id}
                        lesson={lesson}
                        onBack={onBack}
                        onOpen={select}
                    />
                )
            }
        />
    );
}
