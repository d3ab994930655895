import { useOpenScreen } from '../../lib/navigation';
import { QueryState, RowCard, ShowMore } from '../design-system';
import { FileRow } from './file-row';
import { NoFiles } from './no-files';
import { useFiles } from './use-files';

const PAGE_SIZE = 20;

function FileHistory({ owner }) {
    const open = useOpenScreen();
    const files = useFiles({ ...owner, limit: PAGE_SIZE });

    const drawRows = () => (
        <>
            <RowCard>
                {files.items.map((file) => (
                    <FileRow
                        key={file.id}
                        file={file}
                        ownerIsKnown
                        onPress={() => {
                            files.prepareDetail(file);
                            open('File', { fileId: file.id });
                        }}
                    />
                ))}
            </RowCard>
            <ShowMore list={files} />
        </>
    );

    return (
        <QueryState query={files}>
            {() => (files.items.length > 0 ? drawRows() : <NoFiles />)}
        </QueryState>
    );
}

/** The files of one driver or vehicle, for use inside a screen that scrolls. */
export function OwnerFiles({ driverId, vehicleId }) {
    // The key keeps one owner's files from showing while the next one's load.
    return (
        <FileHistory
            key={`${driverId} ${vehicleId}`}
            owner={{ driverId, vehicleId }}
        />
    );
}
