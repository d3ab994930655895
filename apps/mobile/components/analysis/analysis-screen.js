import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { Button, EmptyState, Screen } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { useFollowUpload } from '../upload-queue/use-follow-upload';
import { AnalysisView } from './analysis-view';

/** With neither a driver nor a file in its params, it shows the user's own record. */
export default function AnalysisScreen({ route: { params = {} }, navigation }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const membership = useMembership();
    const { fileId } = params;
    const uploadId = useFollowUpload(params.uploadId);
    const driverId =
        fileId || uploadId
            ? undefined
            : (params.driverId ?? membership.driverId);

    if (!fileId && !driverId && !uploadId) {
        return (
            <Screen onBack={navigation.goBack} title={t('analysis.title')}>
                <EmptyState
                    icon="users"
                    title={t('analysis.empty.chooseDriver')}
                >
                    <Button onPress={() => open('Fleet')}>
                        {t('common.tabs.fleet')}
                    </Button>
                </EmptyState>
            </Screen>
        );
    }
    return (
        <AnalysisView
            driverId={driverId}
            fileId={fileId}
            header={<UploadQueueBanner />}
            onBack={navigation.goBack}
            params={params}
            setParams={navigation.setParams}
            uploadId={uploadId}
        />
    );
}
