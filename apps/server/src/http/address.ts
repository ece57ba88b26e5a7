import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest, FastifyServerOptions } from 'fastify';

/** The caller's address; for IPv6 its network, since one customer holds a whole one. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

/** `on` trusts one proxy. Trusting every hop would let a caller name its own address. */
export function trustedProxies(setting = 'off'): FastifyServerOptions['trustProxy'] {
  if (setting === 'off') return false;
  const hops = setting === 'on' ? 1 : Number(setting);
  return Number.isInteger(hops) ? (_address, hop) => hop < hops : setting;
}
