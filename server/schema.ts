import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CLOSING_REASONS, DUEL_STATUSES } from '../types/api';

const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 }).notNull();

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  createdAt: instant('created_at'),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant('expires_at'),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

export const classes = pgTable('classes', {
  code: text('code').primaryKey(),
  /** A class outlives its creator's account: other families play in it. */
  createdBy: uuid('created_by').references(() => users.id, { onDelete: 'set null' }),
  closed: boolean('closed').notNull().default(false),
  createdAt: instant('created_at'),
});

export const members = pgTable(
  'members',
  {
    classCode: text('class_code')
      .notNull()
      .references(() => classes.code, { onDelete: 'cascade' }),
    memberId: uuid('member_id').notNull(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    nickname: text('nickname').notNull(),
    avatarEquipped: jsonb('avatar_equipped').$type<Record<string, string>>().notNull(),
    joinedAt: instant('joined_at'),
    activeAt: instant('active_at').defaultNow(),
    /** Lets the child's device remove the member without a session. */
    leaveTokenHash: text('leave_token_hash'),
  },
  (table) => [
    primaryKey({ columns: [table.classCode, table.memberId] }),
    unique('one_class_per_child').on(table.userId, table.memberId),
  ],
);

export const duelStatus = pgEnum('duel_status', DUEL_STATUSES);
export const closingReason = pgEnum('closing_reason', CLOSING_REASONS);

/** A duel outlives a member who leaves, so that the rival can be told. */
export const duels = pgTable(
  'duels',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    classCode: text('class_code')
      .notNull()
      .references(() => classes.code, { onDelete: 'cascade' }),
    fromMemberId: uuid('from_member_id').notNull(),
    toMemberId: uuid('to_member_id').notNull(),
    questionIds: text('question_ids').array().notNull(),
    fromScore: smallint('from_score'),
    toScore: smallint('to_score'),
    status: duelStatus('status').notNull(),
    reason: closingReason('reason'),
    createdAt: instant('created_at'),
  },
  (table) => [
    index('duels_by_challenger').on(table.classCode, table.fromMemberId),
    index('duels_by_challenged').on(table.classCode, table.toMemberId),
    uniqueIndex('one_open_duel_per_pair')
      .on(
        table.classCode,
        sql`least(${table.fromMemberId}, ${table.toMemberId})`,
        sql`greatest(${table.fromMemberId}, ${table.toMemberId})`,
      )
      .where(sql`${table.status} in ('pending', 'accepted')`),
  ],
);
