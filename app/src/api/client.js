import { create, isCancel } from 'axios';
import { setServerReachable } from '../store/connection';
import { endSession, useSession } from '../store/session';
import { SERVER_URL } from './server-address';
import { noteServerTime } from './server-clock';

const TIMEOUT_MS = 15_000;

const TIMED_OUT = { code: 'timeout', message: 'The server is taking too long. Try again' };
const UNREACHABLE = { code: 'offline', message: 'No connection. Check your network and try again' };
const UNAVAILABLE = { code: 'unavailable', message: 'Aliquot is not answering. Try again shortly' };

/** A failed call, with a `message` fit to show, and the server's `code`, `field` and `suggestions`. */
class ApiError extends Error {
  constructor({ message, ...details }, status) {
    super(message);
    Object.assign(this, details, { status });
  }

  /** True when the server said no. Otherwise the call may or may not have taken effect. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500;
  }
}

const bearer = () => `Bearer ${useSession.getState().token}`;

export const http = create({
  baseURL: SERVER_URL,
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

http.interceptors.request.use((request) => {
  if (useSession.getState().token) request.headers.Authorization = bearer();
  request.deadline = Date.now() + request.timeout;
  return request;
});

http.interceptors.response.use(
  (response) => {
    setServerReachable(true);
    noteServerTime(response.headers['server-time']);
    return response;
  },
  async (error) => {
    const { response, config, code } = error;
    if (isCancel(error)) throw error;
    // Android reports a call that ran out of time as a failed network.
    const isOverdue = !response && Date.now() >= config?.deadline;
    if (code === 'ETIMEDOUT' || isOverdue) throw new ApiError(TIMED_OUT);
    const refusal = response?.data?.error;
    setServerReachable(Boolean(refusal));
    if (refusal?.code === 'not_signed_in' && config.headers.Authorization === bearer()) {
      await endSession();
    }
    if (refusal) throw new ApiError(refusal, response.status);
    // A 5xx status without an error body comes from a reverse proxy, so the network is working.
    throw new ApiError(response?.status >= 500 ? UNAVAILABLE : UNREACHABLE);
  },
);

const bodyOf = ({ data }) => data;

export const api = {
  get: (path, params, options) => http.get(path, { params, ...options }).then(bodyOf),
  post: (path, body, options) => http.post(path, body, options).then(bodyOf),
  put: (path, body) => http.put(path, body).then(bodyOf),
  patch: (path, body) => http.patch(path, body).then(bodyOf),
  delete: (path) => http.delete(path).then(bodyOf),
};
