import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { hashToken } from '../security/tokens';
import type { Dependencies } from '../types/dependencies';
import { HttpError } from './HttpError';

interface RateLimitRule {
  name: string;
  limit: number;
  windowSeconds: number;
  message?: string;
}

/** Counts one use for the key and returns a function that refunds it. Throws 429 past the limit. */
export type RateLimiter = (key: string) => Promise<() => Promise<void>>;

export const SECONDS_PER_HOUR = 3600;

/** The counters are in PostgreSQL, so all server processes share them. */
export function createRateLimiter(
  { pool, config }: Dependencies,
  { name, limit, windowSeconds, message }: RateLimitRule,
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: Math.ceil(limit * config.rateLimitMultiplier),
    duration: windowSeconds,
  });

  return async (key) => {
    // Keys are e-mail and IP addresses, which are not stored in clear text.
    const hashedKey = hashToken(key);
    const refundUse = async () => {
      await limiter.reward(hashedKey);
    };
    try {
      await limiter.consume(hashedKey);
      return refundUse;
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      await refundUse();
      throw new HttpError(
        429,
        'rate_limited',
        message ?? 'Too many tries. Please try again later.',
      );
    }
  };
}

/**
 * The rate-limit key of a request's sender. It honours TRUST_PROXY. An IPv6 subscriber can use any
 * address of a /56 network, so the key is that network.
 */
export function getClientAddress({ ip = 'unknown' }: { ip?: string }): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/56`).toString();
}
