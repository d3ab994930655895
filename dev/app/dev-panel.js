import {
    Rows,
    SelectRow,
    Sheet,
    Text,
    Touchable,
} from '@tachomira/mobile/components/design-system/index.js';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';
import { READER_MODELS } from '../card-simulator/index.js';
import { NETWORKS } from '../fake-backend/index.js';
import { SCENARIOS } from './scripted-reader.js';
import { useDevSettings } from './settings.js';
import { BACKENDS } from './switch-backend.js';
import { useCardHolder } from './use-card-holder.js';

const GENERATIONS = {
    1: { label: 'First generation' },
    '2v1': { label: 'Smart, version 1' },
    '2v2': { label: 'Smart, version 2' },
};

const SETTINGS = [
    ['scenario', 'What happens', SCENARIOS],
    ['generation', 'Card', GENERATIONS],
    ['model', 'Reader', READER_MODELS],
    ['network', 'Network', NETWORKS],
    ['backend', 'Backend', BACKENDS],
];

const toOptions = (choices) =>
    Object.entries(choices).map(([value, { name, label = name }]) => ({
        value,
        label,
    }));

/** Only the Read card screen follows the reader's status. */
function useIsReaderOpen() {
    const cache = useQueryClient().getQueryCache();

    return useSyncExternalStore(
        useCallback(
            (notify) => cache.subscribe(notifyManager.batchCalls(notify)),
            [cache],
        ),
        () => Boolean(cache.find({ queryKey: ['card-reader'] })),
    );
}

/** Shows on Read card, and everywhere while the backend or network is not the real one. */
export function DevPanel() {
    const settings = useDevSettings();
    const isReaderOpen = useIsReaderOpen();
    const [isOpen, setIsOpen] = useState(false);
    const isUsual =
        settings.backend === 'real' && settings.network === 'normal';

    useCardHolder({ isReaderOpen });

    return (
        <>
            {(isReaderOpen || !isUsual) && (
                <Touchable
                    aria-label="Simulator"
                    className={`absolute top-0 self-center ${isReaderOpen ? 'h-11' : ''}`}
                    onPress={() => setIsOpen(true)}
                >
                    <Text
                        className="bg-alt rounded-b-sm px-3 py-0.5"
                        variant="eyebrow"
                    >
                        Simulator
                    </Text>
                </Touchable>
            )}
            <Sheet
                eyebrow="Development only"
                onClose={() => setIsOpen(false)}
                open={isOpen}
                title="Simulator"
            >
                <Rows>
                    {SETTINGS.map(([name, title, choices]) => (
                        <SelectRow
                            key={name}
                            onChange={(value) =>
                                useDevSettings.setState({ [name]: value })
                            }
                            options={toOptions(choices)}
                            title={title}
                            value={settings[name]}
                        />
                    ))}
                </Rows>
            </Sheet>
        </>
    );
}
