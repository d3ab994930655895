import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button } from '../design-system';

export function LessonButton({ lessonId, ...look }) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return (
        <Button
            icon="book-open"
            onPress={() => open('Lesson', { lessonId })}
            variant="secondary"
            {...look}
        >
            {t(`learn.about.${lessonId}`)}
        </Button>
    );
}
