import { readFileSync } from 'node:fs';
import { Agent } from 'node:https';
import axios from 'axios';

/** Calls the service over verified TLS. Each call resolves to the reply's body. */
export function createClient({ apiUrl, caFile, token }) {
  const client = axios.create({
    baseURL: apiUrl,
    httpsAgent: new Agent({ ca: readFileSync(caFile) }),
    proxy: false,
    headers: token && { Authorization: `Bearer ${token}` },
  });
  client.interceptors.response.use(
    ({ data }) => data,
    ({ config, response, message }) => {
      const reason = response?.data?.message ?? message;
      throw Object.assign(new Error(`${config.url}: ${reason}`), {
        status: response?.status,
      });
    },
  );
  return client;
}
