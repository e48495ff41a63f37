import pino from 'pino';

// Database and parser errors carry their SQL, parameters or request body. None of that is logged.
const describeError = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const createLog = (level) => pino({ level, serializers: { err: describeError } });
