import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/bun';
import type { Context } from 'hono';
import type { ApiEnv } from './environment';

/** One IPv6 customer holds a whole /64, so that is what counts as an address. */
function networkOf(address: string): string {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head = [], tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return String(groups.slice(0, 4).map((group) => parseInt(group, 16)));
}

/** Each trusted proxy appends the address that it saw. Anything further left was written by the client. */
export function clientAddress(c: Context<ApiEnv>): string {
  const forwarded = c.req.header('x-forwarded-for')?.split(',') ?? [];
  const hops = [...forwarded, getConnInfo(c).remote.address ?? ''];
  const seen = hops[Math.max(0, hops.length - 1 - c.var.backend.settings.TRUST_PROXY)] ?? '';
  // Some proxies add the client's port, as in `192.0.2.1:50000` or `[2001:db8::1]:50000`.
  return networkOf(seen.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2'));
}
