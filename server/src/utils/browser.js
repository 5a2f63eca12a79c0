import { localeOf } from './locale.js';

/** What processors ask to know of the payer's device, for 3-D Secure. */
export function browserOf(req) {
  return {
    ...req.input.device,
    ipAddress: req.ip,
    userAgent: req.get('user-agent') || 'Paddlehatch',
    language: localeOf(req),
  };
}
