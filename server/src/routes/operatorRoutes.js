import { beachInput, centsInput, FLAGS, siteFields, weatherFields } from '@paddlehatch/rules';
import { z } from 'zod';

import { dismissAlert, listAlerts } from '../controllers/alerts.js';
import { addBeach, editBeach, inspectBeach, listBeaches, setFlag } from '../controllers/beaches.js';
import {
  addLocker,
  editLocker,
  inspectLocker,
  listLockers,
  openRemotely,
  replaceRelayAddress,
  setLockerService,
} from '../controllers/lockers.js';
import { decideRefund, grantRefund } from '../controllers/refunds.js';
import { closeRental, inspectRental, listRentals, showToday } from '../controllers/rentals.js';
import { byId, byPage, id, search } from './inputs.js';

const bySearch = byPage.extend({ search });

const operator = (input, controller) => ({ access: 'operator', input, controller });

export const operatorRoutes = {
  'GET /api/today': { access: 'operator', controller: showToday },
  'GET /api/alerts': operator(byPage, listAlerts),
  'POST /api/alerts/:id/dismiss': operator(byId, dismissAlert),

  'GET /api/rentals': operator(bySearch.extend({ beachId: id.optional() }), listRentals),
  'GET /api/rentals/:id': operator(byId, inspectRental),
  'POST /api/rentals/:id/close': operator(byId, closeRental),
  'POST /api/rentals/:id/refunds': operator(
    byId.extend({ requestId: id, amountCents: centsInput }),
    grantRefund,
  ),
  'POST /api/refunds/:id/decision': operator(byId.extend({ approved: z.boolean() }), decideRefund),

  'GET /api/beaches': operator(bySearch, listBeaches),
  'POST /api/beaches': { access: 'operator', inputIn: beachInput, controller: addBeach },
  'GET /api/beaches/:id': operator(byId, inspectBeach),
  'PUT /api/beaches/:id': {
    access: 'operator',
    inputIn: (region) => beachInput(region).safeExtend({ id }),
    controller: editBeach,
  },
  'PUT /api/beaches/:id/flag': operator(
    byId.extend({ flag: z.enum(FLAGS), ...weatherFields }),
    setFlag,
  ),

  'GET /api/fleet': operator(bySearch, listLockers),
  'POST /api/lockers': operator(z.object({ beachId: id, ...siteFields }), addLocker),
  'GET /api/lockers/:id': operator(byId, inspectLocker),
  'PUT /api/lockers/:id': operator(byId.extend(siteFields), editLocker),
  'PUT /api/lockers/:id/service': operator(
    byId.extend({ outOfService: z.boolean() }),
    setLockerService,
  ),
  'POST /api/lockers/:id/open': operator(byId, openRemotely),
  'POST /api/lockers/:id/relay-url': operator(byId, replaceRelayAddress),
};
