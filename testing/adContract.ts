/**
 * What every `AdService` must do. `screen` is the adapter's test double for what the child sees:
 * `isShowing()` says whether an ad is up, and `close()` dismisses it as the child would.
 */
export function describeAdService(name, service, screen) {
  const wait = () => jest.advanceTimersByTimeAsync(10_000);

  async function request(granted) {
    const controller = new AbortController();
    const gap = { settled: false, showingAtClaim: [], opened: [], abort: () => controller.abort() };
    const claim = () => (gap.showingAtClaim.push(screen.isShowing()), granted);
    const opened = (ad) => gap.opened.push({ id: ad.id, showing: screen.isShowing() });
    const settle = () => (gap.settled = true);
    service.showInterstitial({ claim, opened, signal: controller.signal }).then(settle, settle);
    await wait();
    return gap;
  }

  describe(`the ${name} ad service`, () => {
    beforeEach(async () => {
      jest.useFakeTimers();
      await service.prepare();
      await wait();
    });
    afterEach(async () => {
      screen.close();
      await wait();
      jest.useRealTimers();
    });

    test('shows nothing while it prepares', () => expect(screen.isShowing()).toBe(false));

    test('claims the gap once, before its ad appears, and then names the ad', async () => {
      const { showingAtClaim, opened } = await request(true);
      expect([showingAtClaim, opened]).toEqual(
        screen.isShowing() ? [[false], [{ id: expect.any(String), showing: true }]] : [[], []],
      );
    });

    test('shows nothing and settles when the claim is refused', async () => {
      const gap = await request(false);
      expect([screen.isShowing(), gap.settled]).toEqual([false, true]);
    });

    test('settles when the ad is closed, and not before', async () => {
      const gap = await request(true);
      expect(gap.settled).toBe(!screen.isShowing());
      screen.close();
      await wait();
      expect([screen.isShowing(), gap.settled]).toEqual([false, true]);
    });

    test('asked for the screen, settles only if it removed its ad', async () => {
      const gap = await request(true);
      gap.abort();
      await wait();
      expect(gap.settled).toBe(!screen.isShowing());
    });
  });
}
