/**
 * Sends a touch as React Native does, which `fireEvent.press` skips:
 * - the platform picks the target among the views drawn in the touched window, and keeps it until the finger lifts;
 * - the renderer offers the touch to the target's React ancestors from the root down (`…ResponderCapture`), then back
 *   up, through a Modal too, and only the first taker is granted and released (`ResponderEventPlugin`);
 * - `onTouchEnd` then bubbles from the target, whoever responded (`BaseViewConfig`).
 */
import { act, reactNative, screen } from './driver';

/** The native views from `element` up to the root. */
function pathFrom(element) {
  const path = [];
  for (let node = element; node; node = node.parent)
    if (typeof node.type === 'string') path.push(node);
  return path;
}

const windowOf = (element) => pathFrom(element).find(({ type }) => type === 'Modal');

/** The guard that is drawn over `control` at this point, if any. */
export const guardOver = (control, { x, y }) =>
  screen()
    .queryAllByTestId('second-tap-guard')
    .find((guard) => {
      const { left, top, width, height } = reactNative().StyleSheet.flatten(guard.props.style);
      const covers = x >= left && x <= left + width && y >= top && y <= top + height;
      return covers && windowOf(guard) === windowOf(control);
    });

function eventAt({ x, y }) {
  const touch = { pageX: x, pageY: y, timestamp: Date.now() };
  const event = {
    nativeEvent: { ...touch, touches: [], changedTouches: [touch] },
    currentTarget: { measure() {} },
    isStopped: false,
    persist() {},
    stopPropagation: () => void (event.isStopped = true),
  };
  return event;
}

/** Taps `control` at a point, since nothing is laid out here. `undrawn` is a phone too slow to have drawn a guard yet. */
export async function touch(control, at, { undrawn = false } = {}) {
  const path = pathFrom((!undrawn && guardOver(control, at)) || control);
  const responder =
    path.findLast(({ props }) => props.onStartShouldSetResponderCapture?.(eventAt(at))) ??
    path.find(({ props }) => props.onStartShouldSetResponder?.(eventAt(at)));

  await act(() => responder?.props.onResponderGrant?.(eventAt(at)));
  await act(() => {
    const end = eventAt(at);
    responder?.props.onResponderRelease?.(end);
    for (const { props } of path) if (!end.isStopped) props.onTouchEnd?.(end);
  });
}

export const pause = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
