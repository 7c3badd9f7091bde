/**
 * What every `AdService` must do. `screen` is the adapter's test double for what the child sees:
 * `isShowing()` says whether an ad is up, and `close()` dismisses it as the child would.
 */
export function describeAdService(name, service, screen) {
  const turn = () => new Promise((resolve) => setTimeout(resolve, 0));

  async function request(granted) {
    const controller = new AbortController();
    const showingAtClaim = [];
    const claim = () => (
      showingAtClaim.push(screen.isShowing()),
      granted && !controller.signal.aborted
    );
    const state = { settled: false, showingAtClaim, abort: () => (controller.abort(), turn()) };
    const settle = () => (state.settled = true);
    service.showInterstitial({ claim, signal: controller.signal }).then(settle, settle);
    await turn();
    return state;
  }

  describe(`the ${name} ad service`, () => {
    test('claims the gap once at most, before it shows anything, and shows an ad only if it claimed', async () => {
      const gap = await request(true);
      expect(gap.showingAtClaim).toEqual(screen.isShowing() ? [false] : []);
      await gap.abort();
    });

    test('shows nothing and settles when the claim is refused', async () => {
      const gap = await request(false);
      expect([screen.isShowing(), gap.settled]).toEqual([false, true]);
    });

    test('settles when the ad is closed, and not before', async () => {
      const gap = await request(true);
      expect(gap.settled).toBe(!screen.isShowing());
      screen.close();
      await turn();
      expect([screen.isShowing(), gap.settled]).toEqual([false, true]);
    });

    test('removes the ad and settles when the app takes the screen back', async () => {
      const gap = await request(true);
      await gap.abort();
      expect([screen.isShowing(), gap.settled]).toEqual([false, true]);
    });
  });
}
