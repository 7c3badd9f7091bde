import * as fc from 'fast-check';
import { SLOTS, WARDROBE } from '@/constants/wardrobe';
import { aChild } from '@/testing/fixtures';
import { itemsOf, lookOf, priceOf, wear } from './avatar';
import { coinsFor, rankOf, rankProgress, starsFor } from './rewards';
import { clearedStages, currentStage, isStageOpen, withBestStars } from './road';

test.each([
  [10, 10, 3],
  [9, 10, 3],
  [89, 100, 2],
  [7, 8, 2],
  [7, 10, 2],
  [69, 100, 1],
  [5, 8, 1],
  [5, 10, 1],
  [49, 100, 0],
  [0, 0, 0],
])('%i right out of %i is %i stars', (correct, total, stars) =>
  expect(starsFor(correct, total)).toBe(stars),
);

test('coins are 2 an answer and 5 a star', () =>
  expect([coinsFor(0, 0), coinsFor(6, 2), coinsFor(10, 3)]).toEqual([0, 22, 35]));

test('each rank starts exactly at its threshold', () => {
  const thresholds = [100, 250, 500, 900, 1400, 2000, 2800, 3800, 5000];
  expect(thresholds.map((xp) => [rankOf(xp - 1), rankOf(xp)])).toEqual(
    thresholds.map((_, i) => [i + 1, i + 2]),
  );
  expect([rankOf(0), rankOf(1e6), rankProgress(175), rankProgress(9000)]).toEqual([1, 10, 0.5, 1]);
});

test('one star opens the next stage, and a boss needs two', () => {
  expect([[], [0], [1], [1, 1, 1, 1, 1], [1, 1, 1, 1, 2]].map(currentStage)).toEqual([
    1, 1, 2, 5, 6,
  ]);
  const whole = Array(100).fill(2);
  expect([clearedStages(whole), isStageOpen(whole, 100), isStageOpen(whole, 101)]).toEqual([
    100,
    true,
    false,
  ]);
});

test('replaying a stage never loses a star or closes a stage', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(), fc.nat(3)), { maxLength: 200 }), (plays) => {
      plays.reduce((road, [pick, stars]) => {
        const next = withBestStars(
          road,
          currentStage(road) - (pick % 2 ? 0 : pick % currentStage(road)),
          stars,
        );
        expect(
          road.every((best, i) => next[i] >= best) && currentStage(next) >= currentStage(road),
        ).toBe(true);
        return next;
      }, []);
    }),
  );
});

test('in any order of purchases, each item is paid once and coins never go below zero', () => {
  const items = SLOTS.flatMap((slot) => itemsOf(slot).map((item) => [slot, item]));
  fc.assert(
    fc.property(
      fc.nat(900),
      fc.array(fc.constantFrom(...items), { maxLength: 60 }),
      (coins, taps) => {
        const child = taps.reduce(
          (before, [slot, item]) => wear(before, slot, item),
          aChild({ coins }),
        );
        const paid = items
          .filter(([, item]) => child.avatarItems.includes(item))
          .reduce((sum, [slot, item]) => sum + priceOf(slot, item), 0);
        expect(child.coins).toBe(coins - paid);
        expect(child.coins).toBeGreaterThanOrEqual(0);
        expect(
          SLOTS.filter(
            (slot) =>
              priceOf(slot, child.equipped[slot]) > 0 &&
              !child.avatarItems.includes(child.equipped[slot]),
          ),
        ).toEqual([]);
      },
    ),
  );
});

test('looking like oneself is free, and an unknown item falls back on the default', () => {
  expect(
    ['skin', 'hair', 'hairColor', 'face']
      .flatMap((slot) => Object.values(WARDROBE[slot]))
      .filter(Boolean),
  ).toEqual([]);
  expect(lookOf({ hat: 'constructor', pet: 'owl' })).toMatchObject({ hat: 'noHat', pet: 'owl' });
});
