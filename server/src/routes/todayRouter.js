import express from 'express';

import { showToday } from '../controllers/todayController.js';
import { requireOperator } from '../middleware/auth.js';

export const todayRouter = express.Router();

todayRouter.get('/', requireOperator, showToday);
