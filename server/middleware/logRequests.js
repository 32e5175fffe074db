import morgan from 'morgan';

// The route's pattern stands in for the URL, which can hold a PDF's secret link.
morgan.token('route', (req) => req.route && `/api${req.route.path}`);

export function logRequests(log) {
  return morgan(':date[iso] :remote-addr :method :route :status :response-time ms', {
    stream: { write: (line) => log.info(line.trimEnd()) },
  });
}
