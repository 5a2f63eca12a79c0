// The parts of requests that only the server reads. Those of forms are in rules/.
import { freeText, KIT_ITEMS } from '@paddlehatch/rules';
import { z } from 'zod';

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });

export const page = z.coerce.number().int().min(1).max(100_000).default(1);
export const byPage = z.object({ page });

export const search = freeText(254, 'invalid_input').default('');

export const time = z.iso
  .datetime({ offset: true })
  .regex(/^(19|20)/)
  .transform((iso) => new Date(iso).toISOString());

export const position = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0).max(20_000_000),
  at: time,
});

export const items = z.object(Object.fromEntries(KIT_ITEMS.map((item) => [item, z.boolean()])));
