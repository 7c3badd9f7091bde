/** The outline of the mouth in each mood, on the avatar's 100 by 100 grid. */
export const MOUTHS = {
  calm: 'M43 61Q50 70 57 61Z',
  delighted: 'M39 59Q50 78 61 59Z',
  thoughtful: 'M47 64a3 3.4 0 1 0 6 0a3 3.4 0 1 0 -6 0Z',
};

export type Mood = keyof typeof MOUTHS;
