import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { PAINTS } from '@/constants/theme';
import type { ItemOf } from '@/constants/wardrobe';

const { gold, night, white, red, blue, purple, steel, slate, green, rose, indigo, orange } = PAINTS;

const torso = (fill: string): ReactElement => (
  <Path d="M17 100C17 82 30 76 42 75Q50 83 58 75C70 76 83 82 83 100Z" fill={fill} />
);

export const OUTFITS: Record<ItemOf<'outfit'>, ReactElement> = {
  tee: torso(green),
  sailor: (
    <G>
      {torso(white)}
      <Path d="M26 83H74M20 90H80M18 97H82" stroke={blue} strokeWidth={3} />
    </G>
  ),
  football: (
    <G>
      {torso(blue)}
      <Path d="M36 77V100M64 77V100" stroke={white} strokeWidth={5} />
      <Circle cx={50} cy={90} r={4} fill={gold} />
    </G>
  ),
  dungarees: (
    <G>
      {torso(gold)}
      <Path d="M33 77H39V86H61V77H67V100H33Z" fill={blue} />
      <Circle cx={37} cy={89} r={2} fill={white} />
      <Circle cx={63} cy={89} r={2} fill={white} />
    </G>
  ),
  hero: (
    <G>
      <Path d="M8 100C12 78 28 70 50 70S88 78 92 100Z" fill={red} />
      {torso(indigo)}
      <Path d="M52 82L43 92H49L47 99L57 88H51Z" fill={gold} />
    </G>
  ),
  armour: (
    <G>
      {torso(steel)}
      <Ellipse cx={26} cy={86} rx={11} ry={8} fill={slate} />
      <Ellipse cx={74} cy={86} rx={11} ry={8} fill={slate} />
      <Path d="M50 83V98M44 89H56" stroke={gold} strokeWidth={3} />
    </G>
  ),
  royal: (
    <G>
      {torso(red)}
      <Path
        d="M27 80Q34 75 42 74Q50 83 58 74Q66 75 73 80Q66 90 54 89V100H46V89Q34 90 27 80Z"
        fill={white}
      />
      <Circle cx={50} cy={86} r={3.5} fill={gold} />
    </G>
  ),
};

export const HATS: Record<ItemOf<'hat'>, ReactElement | null> = {
  noHat: null,
  cap: (
    <G>
      <Path d="M27 39C27 14 73 14 73 39Z" fill={red} />
      <Path d="M27 38H84" stroke={orange} strokeWidth={5} strokeLinecap="round" />
    </G>
  ),
  beret: (
    <G>
      <Path d="M23 32C25 16 70 11 77 29C72 37 30 41 23 32Z" fill={red} />
      <Path d="M50 19L51 13" stroke={red} strokeWidth={3} strokeLinecap="round" />
    </G>
  ),
  flowers: (
    <G>
      {[
        [30, 36],
        [39, 29],
        [50, 27],
        [61, 29],
        [70, 36],
      ].map(([cx, cy], i) => (
        <Circle
          key={cx}
          cx={cx}
          cy={cy}
          r={3.8}
          fill={gold}
          stroke={i % 2 ? white : rose}
          strokeWidth={4}
        />
      ))}
    </G>
  ),
  pirate: (
    <G>
      <Path d="M17 37Q28 33 32 21Q50 6 68 21Q72 33 83 37Q50 42 17 37Z" fill={night} />
      <Path d="M45 22L55 32M55 22L45 32" stroke={white} strokeWidth={3} strokeLinecap="round" />
    </G>
  ),
  wizard: (
    <G>
      <Path d="M32 33L53 2L68 33Z" fill={purple} />
      <Ellipse cx={50} cy={34} rx={29} ry={5} fill={purple} />
      <Path d="M51 16L53 21L58 23L53 25L51 30L49 25L44 23L49 21Z" fill={gold} />
    </G>
  ),
  helmet: (
    <G>
      <Path d="M50 22C46 8 62 4 70 12C62 12 57 16 56 23Z" fill={red} />
      <Path d="M25 58V42C25 13 75 13 75 42V58L68 55V41H32V55Z" fill={steel} />
      <Path d="M26 39H74" stroke={slate} strokeWidth={4} />
    </G>
  ),
  crown: (
    <G>
      <Path d="M31 35L28 14L40 23L50 9L60 23L72 14L69 35Z" fill={gold} />
      <Circle cx={50} cy={27} r={3} fill={red} />
    </G>
  ),
};

export const FACES: Record<ItemOf<'face'>, ReactElement | null> = {
  bare: null,
  glasses: (
    <G fill="none" stroke={indigo} strokeWidth={1.8}>
      <Circle cx={41} cy={52} r={6.5} />
      <Circle cx={59} cy={52} r={6.5} />
      <Path d="M47.500 51H52.500" />
    </G>
  ),
  freckles: (
    <G fill={orange}>
      {[
        [36, 57],
        [39, 59],
        [42, 57],
        [58, 57],
        [61, 59],
        [64, 57],
      ].map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={0.9} />
      ))}
    </G>
  ),
  hearingAid: (
    <Path d="M71 48Q78 46 77 57" fill="none" stroke={blue} strokeWidth={3} strokeLinecap="round" />
  ),
};

const arc = (radius: number, stroke: string): ReactElement => (
  <Circle key={radius} cx={50} cy={66} r={radius} fill="none" stroke={stroke} strokeWidth={5} />
);

export const SCENERY: Record<ItemOf<'backdrop'>, ReactElement | null> = {
  meadow: null,
  sky: (
    <G fill={white}>
      <Ellipse cx={16} cy={36} rx={13} ry={6} />
      <Ellipse cx={84} cy={24} rx={12} ry={5} />
      <Ellipse cx={88} cy={60} rx={10} ry={5} />
    </G>
  ),
  sunset: <Circle cx={82} cy={62} r={20} fill={gold} />,
  sea: (
    <Path d="M0 68Q8 61 16 68T32 68T48 68T64 68T80 68T100 66V100H0Z" fill={blue} opacity={0.55} />
  ),
  night: (
    <G fill={gold}>
      {[
        [12, 42],
        [22, 20],
        [80, 20],
        [89, 44],
        [10, 64],
        [86, 66],
      ].map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={2} />
      ))}
    </G>
  ),
  rainbow: <G>{[red, gold, green, blue].map((paint, i) => arc(56 - 5 * i, paint))}</G>,
};

export const PETS: Record<ItemOf<'pet'>, string | null> = {
  noPet: null,
  chick: '🐥',
  cat: '🐱',
  rabbit: '🐰',
  fox: '🦊',
  owl: '🦉',
  unicorn: '🦄',
  dragon: '🐲',
};
