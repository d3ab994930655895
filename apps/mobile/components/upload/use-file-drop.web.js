import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { fromBrowserFile } from './browser-file';

/** A folder gives its entries a batch at a time, and then an empty one. */
async function listFolder(reader) {
    const batch = await new Promise((...settle) =>
        reader.readEntries(...settle),
    );

    return batch.length > 0 ? [...batch, ...(await listFolder(reader))] : [];
}

async function filesUnder(entry) {
    try {
        if (entry.isFile) {
            return [
                fromBrowserFile(
                    await new Promise((...settle) => entry.file(...settle)),
                ),
            ];
        }
        const entries = await listFolder(entry.createReader());

        return (await Promise.all(entries.map(filesUnder))).flat();
    } catch {
        return [{ name: entry.name, problem: 'cannot_open' }];
    }
}

async function droppedFiles({ items }) {
    const found = [...items]
        .filter(({ kind }) => kind === 'file')
        .map((item) => {
            const entry = item.webkitGetAsEntry();

            return entry?.isDirectory
                ? filesUnder(entry)
                : [fromBrowserFile(item.getAsFile())];
        });

    return (await Promise.all(found)).flat();
}

/** Takes files and folders dropped anywhere on the page while this screen is in front. */
export function useFileDrop(onFiles) {
    const [isOver, setIsOver] = useState(false);

    useFocusEffect(
        useCallback(() => {
            const listening = new AbortController();

            function handle(event) {
                if (!event.dataTransfer.types.includes('Files')) return;
                event.preventDefault();
                setIsOver(event.type === 'dragover');
                if (event.type === 'drop')
                    droppedFiles(event.dataTransfer).then(onFiles);
            }

            for (const type of ['dragover', 'dragleave', 'drop']) {
                window.addEventListener(type, handle, {
                    signal: listening.signal,
                });
            }
            return () => listening.abort();
        }, [onFiles]),
    );

    return { canDrop: matchMedia('(pointer: fine)').matches, isOver };
}
