import { AxiosError } from 'axios';
import { api } from '../api/client';
import { aSite, aUser } from './fixtures';

class Refusal {
  constructor(details) {
    Object.assign(this, details);
  }
}

/** An answer that is an error, as in `refusal(422, 'Invalid', { name: 'Name is taken' })`. */
export const refusal = (status, message, fields) =>
  new Refusal({ response: { status, data: { error: { message, fields } } } });

export const UNREACHABLE = new Refusal({ code: AxiosError.ERR_NETWORK });
export const TIMED_OUT = new Refusal({ code: AxiosError.ETIMEDOUT });
export const NEVER_ANSWERS = () => new Promise(() => {});

/**
 * Answers the app's HTTP calls from a table like `{ 'GET /sites': [...] }`. An answer may be a
 * function of `{ params, body }`. A test may change `routes` as it goes.
 */
export function startMemoryServer(routes) {
  const server = {
    routes: { 'GET /me': aUser(), 'GET /sites': [aSite()], 'GET /alerts': [], ...routes },
    requests: [],
    reachable: true,
    /** The `{ params, body }` of each call to a route. */
    callsTo: (route) => server.requests.filter((request) => request.route === route),
  };

  async function answerTo(request) {
    if (!server.reachable) return UNREACHABLE;
    if (!(request.route in server.routes)) return refusal(404, `No route for ${request.route}`);
    const answer = server.routes[request.route];
    return typeof answer === 'function' ? answer(request) : answer;
  }

  api.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      serverUrl: config.baseURL,
      authorization: config.headers.get('Authorization'),
    };
    server.requests.push(request);
    const answer = await answerTo(request);
    if (answer instanceof Refusal) {
      throw new AxiosError('Refused', answer.code, config, null, answer.response);
    }
    return { status: 200, headers: {}, config, data: answer };
  };
  return server;
}
