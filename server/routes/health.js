import { Router } from 'express';
import { answer } from '../middleware/answer.js';

export function healthRoutes({ db }) {
  return Router().get(
    '/health',
    answer(() => db.row('SELECT true AS database')),
  );
}
