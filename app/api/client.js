import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** A failed call. `status` is null when no answer came; `fields` holds a 422's messages by name. */
export class ApiError extends Error {
  constructor({ message, status = null, fields = {} }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.fields = fields;
  }
}

/** The axios client. Calls resolve to axios's response and reject with an ApiError. */
export const api = axios.create({
  timeout: TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let credentials = {};

export function configureApi({ serverUrl, token, onUnauthorized }) {
  api.defaults.baseURL = serverUrl;
  credentials = { authorization: token && `Bearer ${token}`, onUnauthorized };
}

/** For downloads that go around axios. */
export const authHeaders = () =>
  credentials.authorization ? { Authorization: credentials.authorization } : {};

function describeFailure({ response, code }) {
  if (response) {
    const { status, data } = response;
    const message = data?.error?.message ?? `The server answered with error ${status}.`;
    return { status, message, fields: data?.error?.fields };
  }
  return code === axios.AxiosError.ETIMEDOUT
    ? { message: 'The server took too long to answer.' }
    : { message: 'The server cannot be reached.' };
}

api.interceptors.request.use(
  (request) => {
    request.headers.set(authHeaders());
    return request;
  },
  null,
  { synchronous: true },
);

api.interceptors.response.use(null, (error) => {
  if (axios.isCancel(error)) throw error;
  // A late refusal of an earlier session must not end the present one.
  const sentWith = error.config?.headers.get('Authorization');
  if (error.response?.status === 401 && sentWith && sentWith === credentials.authorization) {
    credentials.onUnauthorized();
  }
  throw new ApiError(describeFailure(error));
});
