/** A browser has no secure storage, so the token lasts as long as the page. */
let held: string | null = null;

export const readToken = async (): Promise<string | null> => held;

export async function writeToken(token: string | null): Promise<void> {
  held = token;
}
