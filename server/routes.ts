import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  challengeInput,
  classPath,
  credentialsInput,
  idPath,
  joinInput,
  leaveInput,
  memberInput,
  memberPath,
  noInput,
  scoreInput,
} from '../domain/duels/classInputs';
import { afterAccept, afterScore, afterUnplayable, type Move } from '../domain/duels/duel';
import type { Duel } from '../types/api';
import {
  deleteAccount,
  describeAccount,
  ownerOfToken,
  requireAccount,
  revokeToken,
  type Doors,
} from './accounts';
import { createClass, deleteClass, requireClass, setClosed } from './classes';
import { createDuel, listDuels, moveInDuel } from './duels';
import type { Limiter } from './limits';
import { hasMemberIn, joinClass, leaveWithToken, listMembers, removeMember } from './members';
import type { Records } from './records';
import { checked } from './errors';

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

  // An account's id is random, and known only to the devices that signed in to it.
  api.get('/auth/accounts/:id', async (request, reply) => {
    await limiter.count('sessionlessCalls', request);
    await requireAccount(records, checked(idPath, request.params).id);
    return reply.status(204).send();
  });

  api.post('/classes/:code/members/:memberId/leave', async (request, reply) => {
    await limiter.count('sessionlessCalls', request);
    const { code, memberId } = checked(memberPath, request.params);
    await leaveWithToken(records, checked(leaveInput, request.body).leaveToken, code, memberId);
    return reply.status(204).send();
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

  api.get('/auth/account', async (request) => describeAccount(records, request.userId));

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

  for (const [action, closed] of Object.entries({ close: true, open: false })) {
    api.post(`/classes/:code/${action}`, async (request) => {
      checked(noInput, request.body);
      return setClosed(records, request.userId, checked(classPath, request.params).code, closed);
    });
  }

  api.delete('/classes/:code', async (request, reply) => {
    checked(noInput, request.body);
    await deleteClass(records, request.userId, checked(classPath, request.params).code);
    return reply.status(204).send();
  });

  api.post('/classes/:code/join', async (request) => {
    const card = checked(joinInput, request.body);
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

  function move(
    request: FastifyRequest,
    memberId: string,
    make: (duel: Duel) => Move,
  ): Promise<Duel> {
    return moveInDuel(records, request.userId, checked(idPath, request.params).id, memberId, make);
  }

  api.post('/duels/:id/accept', async (request) => {
    const { memberId } = checked(memberInput, request.body);
    return move(request, memberId, (duel) => afterAccept(duel, memberId));
  });

  api.post('/duels/:id/score', async (request) => {
    const { memberId, score } = checked(scoreInput, request.body);
    return move(request, memberId, (duel) => afterScore(duel, memberId, score));
  });

  api.post('/duels/:id/close', async (request) => {
    const { memberId } = checked(memberInput, request.body);
    return move(request, memberId, (duel) => afterUnplayable(duel, memberId));
  });
}
