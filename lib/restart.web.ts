export async function restartApp(): Promise<void> {
  location.replace('/');
}
