import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { authenticate } from '../accounts/sessions';
import type { Db } from '../db/schema';
import { Refusal } from '../refusal';

/** One IPv6 subscriber holds a whole /64, which therefore counts as one address. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** Makes every route need a session unless its `access` says otherwise, and limits each caller. */
export async function guardRoutes(app: FastifyInstance, db: Db, perMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: '1 minute' });
  app.decorateRequest('caller');

  function limiter(max: number, keyGenerator: (request: FastifyRequest) => string | number) {
    const count = app.createRateLimit({ max, keyGenerator });
    return async (request: FastifyRequest, reply: FastifyReply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply.header('retry-after', usage.ttlInSeconds);
      throw new Refusal('rate_limited', 'Too many requests. Try again in a minute');
    };
  }
  const limitAccount = limiter(perMinute, ({ caller }) => caller.userId);
  const limitAddress = limiter(Math.ceil(perMinute / 10), addressOf);

  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    reply.header('cache-control', 'no-store');
    if (access === 'public') return;
    if (access === 'entry') return limitAddress(request, reply);
    request.caller = await authenticate(db, request.headers.authorization);
    return limitAccount(request, reply);
  });
}
