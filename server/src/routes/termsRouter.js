import express from 'express';

import { showTerms } from '../controllers/termsController.js';
import { requireUser } from '../middleware/auth.js';

export const termsRouter = express.Router();

termsRouter.get('/', requireUser, showTerms);
