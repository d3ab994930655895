import { useIsFocused } from '@react-navigation/native';
import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiMutation } from '../../lib/api';
import {
    Button,
    EmptyState,
    QueryState,
    RowCard,
    ShowMore,
} from '../design-system';
import { Note } from '../settings/parts';
import { NameSheet } from './name-sheet';
import { NewSource } from './new-source';
import { SourceRow } from './source-row';
import { SourceSheet } from './source-sheet';
import { useNewSource } from './use-new-source';

/** A manager who sets up a portal watches here for its first file. */
const POLL_MS = 5000;

export function RemoteSection() {
    const { t } = useTranslation();
    const [isAdding, setIsAdding] = useState(false);
    const [openId, setOpenId] = useState(null);
    const sources = useApiList(
        routes.listRemoteSources,
        {},
        { refetchInterval: useIsFocused() && POLL_MS },
    );
    const [created, setCreated] = useNewSource();
    const create = useApiMutation(routes.createRemoteSource, {
        onSuccess: setCreated,
        // Its reply holds the secret, which must not linger in the cache.
        gcTime: 0,
    });

    function forgetSecret() {
        setCreated(null);
        create.reset();
    }

    if (created) return <NewSource source={created} onDone={forgetSecret} />;

    const open = sources.items.find(({ id }) => id === openId);
    const addButton = (className) => (
        <Button
            icon="plus"
            className={className}
            onPress={() => setIsAdding(true)}
        >
            {t('remote.add')}
        </Button>
    );

    const drawEmpty = () => (
        <EmptyState
            icon="cloud-download"
            title={t('remote.empty.title')}
            message={t('remote.empty.text')}
        >
            {addButton()}
        </EmptyState>
    );

    const drawList = () => (
        <>
            <RowCard>
                {sources.items.map((source) => (
                    <SourceRow
                        key={source.id}
                        source={source}
                        onPress={() => setOpenId(source.id)}
                    />
                ))}
            </RowCard>
            <ShowMore list={sources} />
            <Note>{t('remote.note')}</Note>
            {addButton('wide:self-start')}
        </>
    );

    return (
        <>
            <QueryState query={sources}>
                {sources.items.length === 0 ? drawEmpty : drawList}
            </QueryState>
            {isAdding && (
                <NameSheet
                    title={t('remote.add')}
                    onSave={(body) => create.mutateAsync({ body })}
                    onClose={() => setIsAdding(false)}
                />
            )}
            {open && (
                <SourceSheet source={open} onClose={() => setOpenId(null)} />
            )}
        </>
    );
}
