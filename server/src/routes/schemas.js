// The parts of requests that only the server reads. Those of forms are in rules/.
import { domainToUnicode } from 'node:url';

import { asItLooks, cardInput, cvcInput, emailInput, freeText } from '@paddlehatch/rules';
import { z } from 'zod';

export const idInput = z.guid().toLowerCase();

/** A domain such as cañada.example can also be spelled in ASCII. Both are one account. */
export const accountEmailInput = emailInput
  .transform((email) => email.replace(/[^@]+$/, (domain) => domainToUnicode(domain)))
  .pipe(emailInput);

export const timeInput = z.iso
  .datetime({ offset: true })
  .regex(/^(19|20)/)
  .transform((iso) => new Date(iso).toISOString());

export const positionInput = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(20_000_000),
  at: timeInput,
});

/** What every order says of its payment. */
export const paymentFields = {
  requestId: idInput,
  priceCents: z.int().positive(),
  currency: z.string().length(3).optional(),
  card: cardInput.optional(),
  rememberCard: z.boolean().default(false),
  savedCard: z.object({ id: idInput, cvc: cvcInput }).optional(),
  device: z
    .object({
      screenWidth: z.int().min(1).max(20_000),
      screenHeight: z.int().min(1).max(20_000),
      timeZoneOffset: z.int().min(-900).max(900),
    })
    .default({ screenWidth: 390, screenHeight: 844, timeZoneOffset: 0 }),
};

export function withOneCard(orderSchema) {
  return orderSchema.refine(({ card, savedCard }) => Boolean(card) !== Boolean(savedCard), {
    path: ['card'],
  });
}

export const idSchema = z.object({ id: idInput });
export const pageSchema = z.object({
  page: z.coerce.number().int().min(1).max(100_000).default(1),
});
export const searchSchema = pageSchema.extend({
  search: freeText(254, 'invalid_input').transform(asItLooks).default(''),
});
