import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button, EmptyState, Screen } from '../design-system';
import { LessonView } from './lesson-view';
import { findLesson } from './lessons';

export default function LessonScreen({ route, navigation }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const lesson = findLesson(route.params.lessonId);

    if (!lesson) {
        return (
            <Screen title={t('learn.title')} onBack={navigation.goBack}>
                <EmptyState icon="book-open" title={t('learn.notFound')}>
                    <Button onPress={() => open('Learn')}>
                        {t('learn.allLessons')}
                    </Button>
                </EmptyState>
            </Screen>
        );
    }

    return (
        <LessonView
            key={lesson.id}
            lesson={lesson}
            onBack={navigation.goBack}
            onOpen={(lessonId) => navigation.setParams({ lessonId })}
        />
    );
}
