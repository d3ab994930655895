import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Hands `send` the file as a form part. React Native can only send one that is on disk. */
export async function withFilePart({ name, bytes }, send) {
    const copy = new File(Paths.cache, randomUUID());
    copy.create();
    try {
        copy.write(bytes);
        return await send({
            uri: copy.uri,
            name,
            type: 'application/octet-stream',
        });
    } finally {
        if (copy.exists) copy.delete();
    }
}
