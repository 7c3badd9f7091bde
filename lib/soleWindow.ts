/** A phone runs one copy of the app, so nothing can take the saves away. The web twin guards against a second tab. */
export async function claimSaves(_onLost: () => void): Promise<void> {}
