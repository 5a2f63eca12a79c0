import express from 'express';

import { negotiate } from '../controllers/liveController.js';
import { requireUser } from '../middleware/auth.js';

export const liveRouter = express.Router();

liveRouter.post('/negotiate', requireUser, negotiate);
