import { getDocumentAsync } from 'expo-document-picker';

/** Lets the user choose a file in a browser, and lends it, unread, with an address for it. Null if they cancel. */
export async function withChosenFile<Result>(
    type: string,
    read: (file: File, url: string) => Promise<Result>,
): Promise<Result | null> {
    const chosen = (await getDocumentAsync({ type, base64: false })).assets?.[0];
    if (!chosen?.file) return null;
    try {
        return await read(chosen.file, chosen.uri);
    } finally {
        URL.revokeObjectURL(chosen.uri);
    }
}
