import { z } from 'zod';

import { freeText } from './text.js';

export const REPORT_CATEGORIES = ['damage', 'missing_item', 'locker_fault', 'safety', 'other'];
export const MAX_REPORT_LENGTH = 500;

export const reportFields = {
  category: z.enum(REPORT_CATEGORIES, 'category_missing'),
  text: freeText(MAX_REPORT_LENGTH, 'report_too_long').default(''),
};
