import { useTranslation } from 'react-i18next';
import { FormError } from '../../lib/form';
import { useOpenScreen } from '../../lib/navigation';
import { Button, ButtonRow, SubmitButton } from '../design-system';

/** The lesson and, given an `addLabel`, the way into `draft`. While it is open, Cancel and Save. */
export function RemarkButtons({ draft, addLabel, lessonId }) {
    const { t } = useTranslation();
    const open = useOpenScreen();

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
            <Button
                icon="book-open"
                onPress={() => open('Lesson', { lessonId })}
                variant="secondary"
            >
                {t(`learn.about.${lessonId}`)}
            </Button>
            {addLabel && <Button onPress={draft.open}>{addLabel}</Button>}
        </ButtonRow>
    );
}
