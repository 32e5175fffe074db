import { Router } from 'express';
import { answer } from '../middleware/answer.js';

export function healthRoutes({ db, now }) {
  async function checkHealth() {
    await db.rows('SELECT');
    return { serverTime: now() };
  }
  return Router().get('/health', answer(checkHealth));
}
