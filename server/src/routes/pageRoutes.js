// What a browser opens. None of it is about a person, so none of it needs a token.
import { readLockerCode } from '@paddlehatch/rules';
import { z } from 'zod';

import { printDoorLabel } from '../controllers/doorLabels.js';
import { showDoor } from '../controllers/map.js';
import { returnFromBank } from '../controllers/payments.js';
import { backFromBankPage, doorPage } from '../views/pages.js';
import { byId } from './inputs.js';

const byCode = z.object({ code: z.string().transform(readLockerCode) });

export const pageRoutes = {
  'GET /l/:code': {
    access: 'public',
    input: byCode,
    controller: showDoor,
    send: (response, locker, { locale }) => response.send(doorPage(locale, locker)),
  },
  'GET /l/:code/label.pdf': {
    access: 'public',
    input: byCode,
    controller: printDoorLabel,
    send: (response, pdf) => response.type('pdf').send(pdf),
  },
  'GET /payments/:id/return': {
    access: 'public',
    input: byId,
    controller: returnFromBank,
    send: (response, _result, { locale }) => response.send(backFromBankPage(locale)),
  },
};
