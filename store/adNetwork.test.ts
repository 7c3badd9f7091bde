import { phone, setForeground, settle } from '@/testing/world';
import { googleAds } from '@/docs/examples/googleAds';
import { child, device } from '@/e2e/saves';
import { describeAdService } from '@/testing/adContract';
import { begin, install, phase, playToResults, restart } from '@/testing/app';
import { googleAdsStandIn } from '@/testing/googleAdsStandIn';
import { useAdBreak } from './adBreak';
import { loadAdLog, reportAd, useAdLog } from './adLog';
import { useFamily } from './family';
import { leaveRound, requestRound, startRound } from './play';

// The manual's example adapter, between the real stores and a stand-in for its SDK.

const NOW = Date.parse('2027-03-10T09:00:00Z');
const QUIZ = { mode: 'quiz' };
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const loggedIds = () => useAdLog.getState().ads.map(({ id }) => id);
const wayOut = () => useAdBreak.getState().wayOut;

async function playRound() {
  begin(QUIZ);
  await pass(10_000);
  playToResults();
}

async function playAgain() {
  leaveRound(QUIZ);
  await pass(500);
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  const contracted = googleAdsStandIn(platform);
  describeAdService('example', googleAds({ createAd: contracted.createAd }), {
    isShowing: contracted.isOnScreen,
    close: contracted.close,
  });

  describe('in the app', () => {
    let network;
    let sendReport;
    const connect = () => (phone.ads = googleAds({ createAd: network.createAd, sendReport }));

    beforeEach(async () => {
      jest.useFakeTimers({ now: NOW });
      jest.spyOn(console, 'warn').mockImplementation(() => {});
      network = googleAdsStandIn(platform);
      sendReport = jest.fn(async () => {});
      connect();
      await install(device({ now: NOW, age: 30 }), [child()]);
    });
    afterEach(() => jest.restoreAllMocks());

    async function expectNextRoundHasItsAd() {
      await playRound();
      await playAgain();
      expect(network.isOnScreen()).toBe(true);
    }

    test.each([
      ['the trial', { age: 2 }],
      ['a plan', { age: 30, entitlement: { plan: 'family' } }],
    ])('nothing is loaded during %s', async (_, terms) => {
      await install(device({ now: NOW, ...terms }), [child()]);
      await playRound();
      await playAgain();
      expect([network.loads, phase()]).toEqual([0, 'asking']);
    });

    test.each(['first', 'last'])(
      'an ad loads during the round, and its close event, coming %s, leads to the start card',
      async (order) => {
        expect(network.loads).toBe(0);
        await playRound();
        expect([network.loads, network.isOnScreen()]).toEqual([1, false]);
        await playAgain();
        expect([network.isOnScreen(), phase()]).toEqual([true, 'adBreak']);
        network.close(order);
        await pass(100);
        expect([phase(), loggedIds()]).toEqual(['startCard', ['response-1']]);
        await expectNextRoundHasItsAd();
      },
    );

    test('nothing starts under an ad, however long it stays or often the child goes away', async () => {
      await playRound();
      await playAgain();
      setForeground(false);
      await pass(600_000);
      setForeground(platform === 'ios');
      requestRound(QUIZ);
      startRound();
      await pass(600_000);
      expect([network.isOnScreen(), phase()]).toEqual([true, 'adBreak']);
    });

    test.each([
      ['no fill', { fills: false }],
      ['a show that is refused', { showing: 'rejects' }],
      ['a show that fails later', { showing: 'errs' }],
    ])('after %s, play goes on and no ad is recorded', async (_, trouble) => {
      Object.assign(network, trouble);
      await playRound();
      await playAgain();
      expect([phase(), loggedIds()]).toEqual(['asking', []]);
      expect(useFamily.getState().device.lastAdAt).toBeUndefined();

      Object.assign(network, { fills: true, showing: 'opens' });
      leaveRound();
      await expectNextRoundHasItsAd();
    });

    test('an ad that loads late is not shown over what follows, and serves the next round', async () => {
      network.loadMs = 20_000;
      await playRound();
      leaveRound();
      await pass(60_000);
      expect([network.isOnScreen(), phase()]).toEqual([false, 'closed']);
      await expectNextRoundHasItsAd();
      expect(network.loads).toBe(1);
    });

    test('an ad that expired on Results is skipped at once, and replaced', async () => {
      await playRound();
      await pass(2 * 3_600_000);
      leaveRound();
      await pass(0);
      expect(phase()).toBe('closed');
      await expectNextRoundHasItsAd();
      expect(loggedIds()).toEqual(['response-2']);
    });

    test.each([
      ['a close event that never comes', 'opens'],
      ['a show that never answers', 'stalls'],
    ])('after %s, one tap leads to the start card', async (_, showing) => {
      network.showing = showing;
      await playRound();
      await playAgain();
      await pass(3000);
      network.close('never');
      await pass(100);
      expect(phase()).toBe('adBreak');
      wayOut()();
      await settle();
      expect([phase(), wayOut()]).toEqual(['startCard', undefined]);

      network.showing = 'opens';
      await expectNextRoundHasItsAd();
    });

    test('a kill during the ad keeps the rewards and the ad’s record, and owes no ad', async () => {
      await playRound();
      const [{ coins }] = useFamily.getState().children;
      await playAgain();
      await restart(() => (network.kill(), connect()));
      await loadAdLog();
      await pass(60_000);
      expect([network.isOnScreen(), network.loads, phase()]).toEqual([false, 1, 'closed']);
      expect([useFamily.getState().children[0].coins, loggedIds()]).toEqual([
        coins,
        ['response-1'],
      ]);
    });

    test('a report reaches the service, and shows as made only once it has', async () => {
      await playRound();
      await playAgain();
      const isReported = () => !!useAdLog.getState().ads[0].reported;
      sendReport.mockRejectedValueOnce(new Error('offline'));
      expect([await reportAd('response-1'), isReported()]).toEqual([false, false]);
      expect([await reportAd('response-1'), isReported()]).toEqual([true, true]);
      expect(sendReport).toHaveBeenLastCalledWith('response-1');
    });
  });
});
