import { useTranslation } from 'react-i18next';
import { FormError } from '../../lib/form';
import { Button, ButtonRow, SubmitButton } from '../design-system';
import { LessonButton } from './lesson-button';

/** The lesson and, given an `addLabel`, the way into `draft`. While it is open, Cancel and Save. */
export function RemarkButtons({ draft, addLabel, lessonId }) {
    const { t } = useTranslation();

    if (draft.isOpen) {
        return (
            <>
                <FormError />
                <ButtonRow>
                    <Button onPress={draft.close} variant="secondary">
                        {t('common.cancel')}
                    </Button>
                    <SubmitButton>{t('common.save')}</SubmitButton>
                </ButtonRow>
            </>
        );
    }
    return (
        <ButtonRow>
            <LessonButton lessonId={lessonId} />
            {addLabel && <Button onPress={draft.open}>{addLabel}</Button>}
        </ButtonRow>
    );
}
