/** The eight games of Home. */
export const MODES = ['daily', 'timed', 'puzzle', 'sort', 'hunt', 'quiz', 'road', 'duel'] as const;
/** Practice starts from a notion instead. */
export const ALL_MODES = [...MODES, 'practice'] as const;
export type Mode = (typeof ALL_MODES)[number];

export const PAID_PLANS = ['monthly', 'yearly', 'family'] as const;
export type PaidPlan = (typeof PAID_PLANS)[number];

/** An instant, and the date that it falls on where the device is. */
export interface Moment {
  now: number;
  /** `YYYY-MM-DD`. */
  date: string;
}

/** The round that a child asks for. */
export interface RoundRequest {
  mode: Mode;
  stage?: number;
  duelId?: string;
  notionId?: string;
}
