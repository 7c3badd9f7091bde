import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  challengeInput,
  classPath,
  credentialsInput,
  duelPath,
  memberCardInput,
  memberInput,
  memberPath,
  noInput,
  scoreInput,
} from '../domain/duels/classInputs';
import { afterAccept, afterScore } from '../domain/duels/duel';
import { deleteAccount, ownerOfToken, revokeToken, type Doors } from './accounts';
import {
  createClass,
  hasMemberIn,
  joinClass,
  listMembers,
  removeMember,
  requireClass,
} from './classes';
import { createDuel, listDuels, moveInDuel } from './duels';
import type { Limiter } from './limits';
import type { Records } from './records';
import { checked } from './refusals';

declare module 'fastify' {
  interface FastifyRequest {
    /** The token's owner, on the routes that need one. */
    userId: string;
  }
}

export interface RouteParts {
  records: Records;
  limiter: Limiter;
  doors: Doors;
}

const tokenOf = (request: FastifyRequest): string =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';

export async function openRoutes(
  api: FastifyInstance,
  { records, limiter, doors }: RouteParts,
): Promise<void> {
  api.post('/auth/signup', async (request) => {
    const credentials = checked(credentialsInput, request.body);
    await limiter.count('signUps', request);
    return doors.signUp(records, credentials);
  });

  api.post('/auth/login', async (request) => {
    const credentials = checked(credentialsInput, request.body);
    await limiter.count('logIns', request);
    return limiter.guess(
      ['wrongPasswordsByEmail', 'wrongPasswordsByAddress'],
      'wrongCredentials',
      request,
      () => doors.logIn(records, credentials),
    );
  });
}

export async function signedInRoutes(
  api: FastifyInstance,
  { records, limiter }: RouteParts,
): Promise<void> {
  api.decorateRequest('userId', '');
  api.addHook('onRequest', async (request) => {
    request.userId = await ownerOfToken(records, tokenOf(request));
    await limiter.count('calls', request);
  });

  /** The only way to learn whether a code exists. A family already in the class is never held up by a neighbour's guesses. */
  async function existingCode(request: FastifyRequest): Promise<string> {
    const { code } = checked(classPath, request.params);
    if (await hasMemberIn(records.db, request.userId, code)) return code;
    await limiter.guess(
      ['wrongCodesByAccount', 'wrongCodesByAddress'],
      'codeNotFound',
      request,
      () => requireClass(records.db, code),
    );
    return code;
  }

  api.post('/auth/logout', async (request, reply) => {
    checked(noInput, request.body);
    await revokeToken(records, tokenOf(request));
    return reply.status(204).send();
  });

  api.delete('/auth/account', async (request, reply) => {
    checked(noInput, request.body);
    await deleteAccount(records, request.userId);
    return reply.status(204).send();
  });

  api.post('/classes', async (request) => {
    checked(noInput, request.body);
    await limiter.count('newClasses', request);
    return { code: await createClass(records, request.userId) };
  });

  api.post('/classes/:code/join', async (request) => {
    const card = checked(memberCardInput, request.body);
    return joinClass(records, request.userId, await existingCode(request), card);
  });

  api.get('/classes/:code/members', async (request) =>
    listMembers(records, request.userId, await existingCode(request)),
  );

  api.delete('/classes/:code/members/:memberId', async (request, reply) => {
    checked(noInput, request.body);
    const { code, memberId } = checked(memberPath, request.params);
    await removeMember(records, request.userId, code, memberId);
    return reply.status(204).send();
  });

  api.post('/duels', async (request) =>
    createDuel(records, request.userId, checked(challengeInput, request.body)),
  );

  api.get('/duels', async (request) =>
    listDuels(records, request.userId, checked(memberInput, request.query).memberId),
  );

  api.post('/duels/:id/accept', async (request) => {
    const { memberId } = checked(memberInput, request.body);
    return moveInDuel(
      records,
      request.userId,
      checked(duelPath, request.params).id,
      memberId,
      (duel) => afterAccept(duel, memberId),
    );
  });

  api.post('/duels/:id/score', async (request) => {
    const { memberId, score } = checked(scoreInput, request.body);
    return moveInDuel(
      records,
      request.userId,
      checked(duelPath, request.params).id,
      memberId,
      (duel) => afterScore(duel, memberId, score),
    );
  });
}
