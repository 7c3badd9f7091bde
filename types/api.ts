/** Every cause for which the server refuses a call, with its HTTP status. */
export const ERROR_STATUS = {
  badRequest: 400,
  badJson: 400,
  badEmail: 400,
  badPassword: 400,
  badNickname: 400,
  rudeNickname: 400,
  contactNickname: 400,
  badAvatar: 400,
  badQuestions: 400,
  badScore: 400,
  selfChallenge: 400,
  signedOut: 401,
  wrongCredentials: 401,
  notYours: 403,
  accountNotFound: 404,
  badCode: 404,
  codeNotFound: 404,
  memberNotFound: 404,
  duelNotFound: 404,
  emailTaken: 409,
  classFull: 409,
  classClosed: 409,
  tooManyMembers: 409,
  duelOpen: 409,
  duelExpired: 409,
  tooLarge: 413,
  notJson: 415,
  tooManyTries: 429,
  serverError: 500,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const isErrorCode = (name: unknown): name is ErrorCode =>
  typeof name === 'string' && Object.keys(ERROR_STATUS).includes(name);

/** The body of every refusal. */
export interface ErrorBody {
  error: ErrorCode;
  /** The input at fault, where there is one. */
  field?: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface SignedIn {
  token: string;
  userId: string;
}

/** All that classmates learn of a child. */
export interface MemberCard {
  memberId: string;
  nickname: string;
  avatarEquipped: Record<string, string>;
}

export interface ClassMember extends MemberCard {
  classCode: string;
  joinedAt: string;
}

/** A class as its creator sees it: nothing about who is in it. */
export interface OwnClass {
  code: string;
  /** Closed to newcomers. Its members play on. */
  closed: boolean;
  createdAt: string;
}

/** What the server holds for the signed-in parent. */
export interface Account {
  email: string;
  members: ClassMember[];
  classes: OwnClass[];
}

export interface Challenge {
  classCode: string;
  fromMemberId: string;
  toMemberId: string;
  questionIds: string[];
}

export const DUEL_STATUSES = ['pending', 'accepted', 'done', 'expired'] as const;
export type DuelStatus = (typeof DUEL_STATUSES)[number];

/** `unplayable`: a player's device cannot ask its questions. `left`: a player left the class. */
export const CLOSING_REASONS = ['unplayable', 'left'] as const;
export type ClosingReason = (typeof CLOSING_REASONS)[number];

export interface Duel extends Challenge {
  id: string;
  fromScore: number | null;
  toScore: number | null;
  status: DuelStatus;
  /** Why it expired before its time. */
  reason?: ClosingReason;
  createdAt: string;
}
