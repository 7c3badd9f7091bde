/** How long the server keeps things, in days. The privacy page quotes these. */
export const KEPT_DAYS = {
  /** From the challenge. A duel has ended long before. */
  duel: 30,
  /** From the member's last use of duels. */
  idleMember: 365,
  /** A school year, so that a child is seldom sent to fetch a parent. */
  session: 365,
};
