/** A phone runs one copy of the app, so nothing can take its storage over. */
export function claimStorage(_onLost: () => void): () => void {
    return () => undefined;
}
