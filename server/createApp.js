import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { largeBody } from './middleware/bodies.js';
import { answerFailure, refuseUnknownPath } from './middleware/failures.js';
import { logRequests } from './middleware/logRequests.js';
import { requireSession } from './middleware/session.js';
import { accountRoutes } from './routes/account.js';
import { backupRoutes } from './routes/backups.js';
import { healthRoutes } from './routes/health.js';
import { productRoutes } from './routes/products.js';
import { reportFileRoutes, reportRoutes } from './routes/reports.js';
import { saleRoutes } from './routes/sales.js';
import { shopRoutes } from './routes/shops.js';
import { signInRoutes } from './routes/signIn.js';
import { staffRoutes } from './routes/staff.js';
import { stockLedgerRoutes } from './routes/stock.js';
import { createThrottles } from './services/accounts/throttles.js';

const OPEN = [healthRoutes, signInRoutes, reportFileRoutes];
const SIGNED_IN = [
  saleRoutes,
  accountRoutes,
  stockLedgerRoutes,
  productRoutes,
  shopRoutes,
  reportRoutes,
  staffRoutes,
  backupRoutes,
];

/** Builds the API from what the entry point hands in. `now()` returns a Date. */
export function createApp({ db, mailer, now, log, settings }) {
  const deps = { db, mailer, now, log, settings, throttles: createThrottles(db.pool) };
  const routers = (makers) => makers.map((make) => make(deps));

  return express()
    .set('trust proxy', settings.trustedProxies)
    .set('etag', false)
    .use(logRequests(log), helmet(), compression({ level: 1 }))
    .use(cors({ origin: settings.corsOrigins, maxAge: 7200 }))
    .use((_req, res, next) => {
      // Replies hold costs, which must not outlive a sign-out in a phone's HTTP cache.
      res.set('Cache-Control', 'no-store');
      next();
    })
    .use('/api', routers(OPEN), requireSession(deps), largeBody, routers(SIGNED_IN))
    .use(refuseUnknownPath, answerFailure(log));
}
