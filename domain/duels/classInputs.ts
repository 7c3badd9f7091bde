import * as z from 'zod/mini';
import { isErrorCode, type ErrorCode } from '../../types/api';
import { lookOf } from '../rewards/avatar';
import { CLASS_CODE_LENGTH } from './classCode';
import { DUEL_LENGTH } from './duel';
import { hasContactDetails } from '../family/contactDetails';
import { cleanNickname, nicknameFault } from '../family/nickname';
import { hasRudeWord } from '../family/rudeWords';

/** The rules of every input of the API, shared by the forms and the server. A broken rule's message is its `ErrorCode`. */

export const PASSWORD_LENGTH = { least: 8, most: 128 };
const EMAIL_LIMIT = 254;

const as = (errorCode: ErrorCode): { error: ErrorCode } => ({ error: errorCode });

const id = z.uuid().check(z.toLowerCase());

export const emailInput = z
  .string(as('badEmail'))
  .check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(EMAIL_LIMIT, { ...as('badEmail'), abort: true }),
    z.email(as('badEmail')),
  );

export const passwordInput = z
  .string(as('badPassword'))
  .check(
    z.normalize('NFC'),
    z.minLength(PASSWORD_LENGTH.least, as('badPassword')),
    z.maxLength(PASSWORD_LENGTH.most, as('badPassword')),
  );

export const classCodeInput = z.string(as('badCode')).check(
  z.overwrite((typed: string) => typed.replace(/\s/g, '').toUpperCase()),
  z.regex(new RegExp(`^[A-Z0-9]{${CLASS_CODE_LENGTH}}$`), as('badCode')),
);

export const nicknameInput = z.string(as('badNickname')).check(
  z.overwrite(cleanNickname),
  z.refine((nickname) => !nicknameFault(nickname), { ...as('badNickname'), abort: true }),
  z.refine((nickname) => !hasContactDetails(nickname), as('contactNickname')),
  z.refine((nickname) => !hasRudeWord(nickname), as('rudeNickname')),
);

function isFromWardrobe(equipped: Record<string, string>): boolean {
  const look: Record<string, string> = lookOf(equipped);
  return Object.entries(equipped).every(([slot, item]) => look[slot] === item);
}

const avatar = z
  .record(z.string(), z.string(as('badAvatar')), as('badAvatar'))
  .check(z.refine(isFromWardrobe, as('badAvatar')));

const questionIds = z
  .array(
    z.string(as('badQuestions')).check(z.regex(/^[a-z0-9]{5}$/, as('badQuestions'))),
    as('badQuestions'),
  )
  .check(
    z.refine(
      (ids) => ids.length === DUEL_LENGTH && new Set(ids).size === DUEL_LENGTH,
      as('badQuestions'),
    ),
  );

const score = z
  .int(as('badScore'))
  .check(z.gte(0, as('badScore')), z.lte(DUEL_LENGTH, as('badScore')));

const leaveToken = z.string().check(z.regex(/^[0-9a-f]{64}$/));

export const noInput = z.optional(z.strictObject({}));
export const credentialsInput = z.strictObject({ email: emailInput, password: passwordInput });
export const joinInput = z.strictObject({
  memberId: id,
  nickname: nicknameInput,
  avatarEquipped: avatar,
  leaveToken: z.optional(leaveToken),
});
export const leaveInput = z.strictObject({ leaveToken });
export const memberInput = z.strictObject({ memberId: id });
export const scoreInput = z.strictObject({ memberId: id, score });
export const challengeInput = z
  .strictObject({ classCode: classCodeInput, fromMemberId: id, toMemberId: id, questionIds })
  .check(
    z.refine(({ fromMemberId, toMemberId }) => fromMemberId !== toMemberId, as('selfChallenge')),
  );

export const classPath = z.object({ code: classCodeInput });
export const memberPath = z.object({ code: classCodeInput, memberId: id });
export const idPath = z.object({ id });

export type Reading<T> =
  { value: T; errorCode?: undefined } | { errorCode: ErrorCode; field?: string };

/** Gives the cleaned value, or the first rule that it breaks. */
export function readInput<T>(rules: z.ZodMiniType<T>, input: unknown): Reading<T> {
  const result = rules.safeParse(input);
  if (result.success) return { value: result.data };
  const [issue] = result.error.issues;
  const field = issue.code === 'unrecognized_keys' ? issue.keys[0] : issue.path[0]?.toString();
  return { errorCode: isErrorCode(issue.message) ? issue.message : 'badRequest', field };
}
