import { setForeground } from './world';

const EXPIRES_AFTER_MS = 3_600_000;
const OPENS_AFTER_MS = 200;
const SETTLES_AFTER_MS = 30;

/**
 * An ad network as react-native-google-mobile-ads 17.5's source behaves.
 * - `show()` resolves when the ad is asked for. A failure is a rejection, or a later `error` event.
 * - Nothing dismisses an ad: `destroy()` only silences it.
 * - On Android an ad is another activity, so the app is in the background under it. The close event
 *   and the return come a few milliseconds apart, in either order.
 */
export function googleAdsStandIn(platform) {
  const coverApp = (covered) => platform === 'android' && setForeground(!covered);
  let closeShownAd;

  const network = {
    loads: 0,
    loadMs: 2000,
    fills: true,
    /** How a show goes: 'opens', 'rejects', 'errs' or 'stalls'. */
    showing: 'opens',
    isOnScreen: () => !!closeShownAd,
    /** The child closes the ad. Its event comes 'first', 'last' or 'never'. */
    close: (event = 'first') => closeShownAd?.(event),
    kill: () => void (closeShownAd = undefined),
    createAd,
  };

  async function createAd() {
    let listeners = [];
    let destroyed = false;
    let showRequested = false;
    let loadedAt;

    function emit(type, payload) {
      if (destroyed) return;
      if (type === 'closed' || type === 'error') Object.assign(ad, UNLOADED);
      listeners.forEach((listener) => listener({ type, payload }));
    }

    function open() {
      closeShownAd = (event) => {
        closeShownAd = undefined;
        if (event === 'first') emit('closed');
        setTimeout(() => coverApp(false), SETTLES_AFTER_MS);
        if (event === 'last') setTimeout(() => emit('closed'), 2 * SETTLES_AFTER_MS);
      };
      coverApp(true);
      emit('opened');
    }

    const UNLOADED = { loaded: false, responseInfo: null };
    const ad = {
      ...UNLOADED,
      addAdEventsListener: (listener) => void listeners.push(listener),
      load() {
        const responseInfo = { responseId: `response-${++network.loads}` };
        setTimeout(() => {
          if (destroyed) return;
          if (!network.fills) return emit('error', new Error('no fill'));
          loadedAt = Date.now();
          Object.assign(ad, { loaded: true, responseInfo });
          emit('loaded');
        }, network.loadMs);
      },
      show() {
        if (destroyed) throw new Error('destroyed');
        if (!ad.loaded || showRequested || network.showing === 'rejects')
          return Promise.reject(new Error('not shown'));
        showRequested = true;
        if (network.showing === 'errs' || Date.now() - loadedAt > EXPIRES_AFTER_MS)
          setTimeout(() => emit('error', new Error('failed to show')), OPENS_AFTER_MS);
        else if (network.showing === 'opens') setTimeout(open, OPENS_AFTER_MS);
        return Promise.resolve();
      },
      destroy() {
        destroyed = true;
        listeners = [];
        Object.assign(ad, UNLOADED);
      },
    };
    return ad;
  }

  return network;
}
