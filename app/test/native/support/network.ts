import { readFileSync } from 'node:fs';
import { hardware } from './hardware';

/** React Native's own FormData, whose parts may name a file by its uri. */
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

function encodeMultipart(request) {
  const boundary = 'phone-form-boundary';
  const parts = request.data.getParts().flatMap(({ headers, uri, string }) => [
    Buffer.from(
      `--${boundary}\r\n${Object.entries(headers)
        .map(([name, value]) => `${name}: ${value}\r\n`)
        .join('')}\r\n`,
    ),
    uri ? readFileSync(uri.replace('file://', '')) : Buffer.from(string),
    Buffer.from('\r\n'),
  ]);
  request.headers.setContentType(`multipart/form-data; boundary=${boundary}`);
  return Buffer.concat([...parts, Buffer.from(`--${boundary}--\r\n`)]);
}

/** Carries the app's requests to the real server, as the phone's native networking would. */
export function connectNetwork() {
  const { AxiosError, getAdapter } = require('axios');
  require('@/api/client').http.defaults.adapter = async (request) => {
    if (!hardware.online) throw new AxiosError('Network Error', 'ERR_NETWORK', request);
    const data = request.data instanceof FormData ? encodeMultipart(request) : request.data;
    request.headers.set('connection', 'close');
    return getAdapter('http')(Object.assign(request, { data, proxy: false }));
  };
}
