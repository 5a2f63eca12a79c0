import { createTranslator } from '@paddlehatch/rules';

import { en } from '../locales/en.js';
import { es } from '../locales/es.js';

const translator = createTranslator({ en, es });

export function translatorFor(locale) {
  return translator.getFixedT(locale);
}
