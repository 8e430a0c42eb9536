import { AxiosError } from 'axios';
import { http } from '@/lib/api/client';

/** An answer that refuses, for use in `answerWith`. */
export function refusal(status: number, code: string, more = {}) {
  return { refused: status, error: { code, message: code, ...more } };
}

/**
 * Answers the app's calls below axios, by route: `{ 'GET /listings/:id': listing }`. A function gets
 * `{ body, query, headers }`. A route that is not named is unreachable. Gives the calls made so far.
 */
export function answerWith(routes: Record<string, unknown>) {
  const calls = [];
  http.defaults.adapter = async (config) => {
    const asked = `${config.method.toUpperCase()} ${config.url.split('/v1')[1]}`;
    const route = Object.keys(routes).find((key) =>
      new RegExp(`^${key.replace(/:\w+/g, '[^/]+')}$`).test(asked),
    );
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route: route ?? asked, body, query: config.params, headers: config.headers };
    calls.push(request);
    if (!route) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const answer = routes[route];
    const data = typeof answer === 'function' ? await answer(request) : answer;
    const response = { data, status: data?.refused ?? 200, statusText: '', headers: {}, config };
    if (data?.refused) throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, response);
    return response;
  };
  return calls;
}
