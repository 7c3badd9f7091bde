/** The newest tab takes the saves, and the tab that held them is told to stop writing. */
export function claimSaves(onLost: () => void): Promise<void> {
  return new Promise((claimed) => {
    const holdForever = (): Promise<never> => new Promise(() => claimed());
    navigator.locks.request('royaume.saves', { steal: true }, holdForever).catch(onLost);
  });
}
