import express from 'express';

import { checkHealth } from '../controllers/healthController.js';

export const healthRouter = express.Router();

healthRouter.get('/', checkHealth);
