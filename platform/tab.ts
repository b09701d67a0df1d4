/** A phone runs one copy of the app, so nothing can take its storage over. */
export async function claimStorage(_onAsked: () => void): Promise<() => void> {
    return () => undefined;
}
