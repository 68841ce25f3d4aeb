import axios, { AxiosError } from 'axios';

/**
 * Answers the requests of the axios clients created afterwards. `respond` receives the request
 * and returns `{ status, body, headers }`, or null for a network failure. Returns the requests.
 */
export const installFakeHttpServer = respond => {
  const requests = [];
  axios.defaults.adapter = async config => {
    const request = { url: config.url, headers: config.headers.toJSON(), body: config.data };
    requests.push(request);
    const reply = await respond(request);
    if (reply === null) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, body = '', headers = {} } = reply;
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, data, headers, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
  return requests;
};
