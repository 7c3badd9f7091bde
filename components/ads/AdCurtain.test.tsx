import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { POSTERS } from '@/constants/posters';
import { useShownPoster } from '@/services/ads/bundled';
import { useAdBreak } from '@/store/adBreak';
import { usePlay } from '@/store/play';
import { AdCurtain } from './AdCurtain';

const carryOn = () => screen.queryByRole('button', { name: 'Continuer' });

beforeEach(() => {
  jest.useFakeTimers();
  usePlay.setState({ session: { phase: 'adBreak' } });
  useAdBreak.setState({ wayOut: undefined });
  useShownPoster.setState(null, true);
  render(<AdCurtain />);
});

test('the way out lies over the curtain once it is offered', () => {
  const wayOut = jest.fn();
  expect(carryOn()).toBeNull();
  act(() => useAdBreak.setState({ wayOut }));
  fireEvent.press(carryOn());
  expect(wayOut).toHaveBeenCalledTimes(1);
});

test('a poster has its own button, so no way out lies under it', () => {
  act(() => useShownPoster.setState({ poster: POSTERS[0], close() {} }, true));
  act(() => useAdBreak.setState({ wayOut() {} }));
  expect([screen.queryByTestId('ad'), carryOn()]).toEqual([expect.anything(), null]);
});
