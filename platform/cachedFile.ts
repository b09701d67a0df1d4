import { File, Paths } from 'expo-file-system';

/** Reads the copy that a picker left in the cache, then removes it. A file that lies anywhere else is left alone. */
export async function withCachedFile<Result>(uri: string, read: (file: File) => Promise<Result>): Promise<Result> {
    const file = new File(uri);
    try {
        return await read(file);
    } finally {
        if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    }
}
