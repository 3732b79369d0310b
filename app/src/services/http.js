import axios from 'axios';
import { API_MARK_HEADER } from '#rules/protocol';
import { Refusal } from '#rules/Refusal';

const TIMEOUT_MS = 15_000;

function refusalIn({ status, data }, responseType) {
  const { error } = responseType === 'arraybuffer' ? JSON.parse(new TextDecoder().decode(data)) : data;
  return error ? new Refusal(error.code, { ...error, status }) : new Refusal('unreachable');
}

/** Returns a function that sends one axios request, and throws a Refusal unless our own server accepted it. */
export function createHttp(adapter) {
  const http = axios.create({
    timeout: TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
    responseType: 'json',
    ...(adapter && { adapter }),
  });

  return async (config) => {
    const response = await http.request(config).catch((cause) => {
      throw new Refusal(cause.code === 'ETIMEDOUT' ? 'timed_out' : 'unreachable', { cause });
    });
    if (!response.headers[API_MARK_HEADER]) throw new Refusal('unreachable');
    if (response.status >= 400) throw refusalIn(response, config.responseType);
    return response;
  };
}
