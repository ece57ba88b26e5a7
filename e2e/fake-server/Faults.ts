import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../../apps/server/src/refusal';

export interface Fault {
  /** Refuses with this status, such as 402 or 503. */
  status?: number;
  code?: string;
  delayMs?: number;
  /** Holds the request until this settles. */
  until?: Promise<unknown>;
  /** Cuts the connection before the route runs, or after it has run but before it answers. */
  drop?: 'request' | 'reply';
  /** Clears itself after this many requests. */
  times?: number;
}

export interface SeenRequest {
  route: string;
  body: unknown;
}

const routeOf = (request: FastifyRequest): string =>
  `${request.method} ${request.routeOptions.url}`;

/** Routes are named as they are declared: `POST /share`, `DELETE /share/:id`. */
export class Faults {
  readonly seen: SeenRequest[] = [];
  private readonly byRoute = new Map<string, Fault>();

  set(route: string, fault: Fault): void {
    this.byRoute.set(route, { ...fault });
  }

  clear(route?: string): void {
    if (route) this.byRoute.delete(route);
    else this.byRoute.clear();
  }

  attach(app: FastifyInstance): void {
    const losesReply = new WeakSet<FastifyRequest>();
    app.addHook('preValidation', async (request, reply) => {
      const route = routeOf(request);
      this.seen.push({ route, body: request.body });
      const fault = this.byRoute.get(route);
      if (!fault) return;
      if (fault.times !== undefined && --fault.times === 0) this.byRoute.delete(route);
      if (fault.delayMs) await sleep(fault.delayMs);
      await fault.until;
      if (fault.status) throw new Refusal(fault.status, fault.code ?? 'scripted', 'A set fault.');
      if (fault.drop === 'reply') losesReply.add(request);
      if (fault.drop === 'request') reply.hijack().raw.destroy();
    });
    app.addHook('onSend', async (request) => {
      if (losesReply.has(request)) request.socket.destroy();
    });
  }
}
