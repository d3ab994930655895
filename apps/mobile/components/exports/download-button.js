import { routes } from '@tachomira/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { callApi, errorMessage } from '../../lib/api';
import { SERVER_URL } from '../../lib/config';
import { saveFromLink } from '../../lib/save-file';
import { Banner, Button, ProgressBar, toast } from '../design-system';

/** An export can be larger than memory, so it goes to disk through a link, not the API client. */
async function download(request, onProgress) {
    const { path, name, type } = await callApi(routes.createDownloadLink, {
        body: request,
    });
    await saveFromLink({
        url: SERVER_URL + path,
        name,
        mimeType: type,
        onProgress,
    });
}

/** `request` is the body of `createDownloadLink`. */
export function DownloadButton({ request, ...button }) {
    const { t } = useTranslation();
    const [progress, setProgress] = useState(null);
    const { mutate, isPending, error } = useMutation({
        mutationFn: () => download(request, setProgress),
        onSuccess: () => Platform.OS === 'web' && toast(t('exports.started')),
        onSettled: () => setProgress(null),
    });

    return (
        <>
            {error && <Banner tone="bad">{errorMessage(error, t)}</Banner>}
            {progress !== null && (
                <ProgressBar label={t('exports.progress')} value={progress} />
            )}
            <Button
                icon="download"
                loading={isPending}
                onPress={() => mutate()}
                variant="secondary"
                {...button}
            />
        </>
    );
}
