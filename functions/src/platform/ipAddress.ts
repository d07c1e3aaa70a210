import type { Request } from 'express';

/** Google's front end appends the caller to X-Forwarded-For. A caller can forge earlier entries. */
export function getIpAddress(request: Request): string {
  return request.ips.at(-1) ?? request.ip ?? 'unknown';
}
