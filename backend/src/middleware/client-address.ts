import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** What to count a client's requests under. One IPv6 subscriber holds a whole /64. */
export function clientAddress(req: Request): string {
  const ip = req.ip ?? '';
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
