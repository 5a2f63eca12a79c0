import express from 'express';

import { regionOf } from '../utils/locale.js';
import { readInput } from '../utils/readInput.js';

const MAX_BODY_BYTES = 100_000;

/**
 * Sets `req.input` to the clean values of the path's parameters and of the query or the body.
 * A schema that reads phone numbers is given as a function of the caller's region.
 */
export function validate(schema, { maxBodyBytes = MAX_BODY_BYTES } = {}) {
  function checkInput(req, _res, next) {
    const sent = ['GET', 'HEAD'].includes(req.method) ? req.query : req.body;
    const schemaForCaller = typeof schema === 'function' ? schema(regionOf(req)) : schema;
    req.input = readInput(schemaForCaller, { ...sent, ...req.params });
    next();
  }
  // The body is parsed here, so that it is never read for a caller who was refused.
  return [express.json({ limit: maxBodyBytes }), checkInput];
}
