import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { ItemOf } from '@/constants/wardrobe';

interface Hair {
  behind?: ReactElement;
  front: ReactElement;
}

const circles = (radius: number, centres: number[][]): ReactElement => (
  <G>
    {centres.map(([cx, cy]) => (
      <Circle key={`${cx},${cy}`} cx={cx} cy={cy} r={radius} />
    ))}
  </G>
);

const PARTED = (
  <Path d="M28 50C25 30 36 24 50 24S75 30 72 50C66 46 55 42 50 34C45 42 34 46 28 50Z" />
);

/** Drawn on a 100 × 100 square whose head is centred on (50, 50). Shapes take the colour of their group. */
export const HAIRS: Record<ItemOf<'hair'>, Hair> = {
  short: {
    front: (
      <Path d="M28 49C24 30 37 23 50 23C66 22 76 32 72 49C69 44 67 41 65 37C56 42 43 42 35 38C33 42 31 45 28 49Z" />
    ),
  },
  long: { behind: <Path d="M26 48C26 16 74 16 74 48L77 78C68 84 32 84 23 78Z" />, front: PARTED },
  bob: {
    behind: <Path d="M24 50C24 15 76 15 76 50C78 62 76 70 66 70H34C24 70 22 62 24 50Z" />,
    front: <Path d="M28 47C27 20 73 20 72 47L68 41H32Z" />,
  },
  curly: {
    behind: circles(11, [
      [27, 48],
      [28, 35],
      [37, 25],
      [50, 22],
      [63, 25],
      [72, 35],
      [73, 48],
    ]),
    front: circles(7, [
      [34, 35],
      [44, 31],
      [56, 31],
      [66, 35],
    ]),
  },
  braids: {
    behind: circles(5.5, [
      [27, 56],
      [25, 64],
      [24, 72],
      [24, 79],
      [73, 56],
      [75, 64],
      [76, 72],
      [76, 79],
    ]),
    front: PARTED,
  },
  bun: { behind: circles(10, [[50, 19]]), front: PARTED },
  shaved: { front: <Path d="M29 45C29 21 71 21 71 45C65 32 35 32 29 45Z" opacity={0.7} /> },
  scarf: {
    front: (
      <Path
        fillRule="evenodd"
        d="M24 50C24 14 76 14 76 50C76 62 73 70 74 80C62 90 38 90 26 80C27 70 24 62 24 50ZM32 51C32 77 68 77 68 51C68 29 32 29 32 51Z"
      />
    ),
  },
};
