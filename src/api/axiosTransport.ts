import axios from 'axios';
import type { Transport } from './client';

export function axiosTransport(baseURL: string, token?: string): Transport {
  const http = axios.create({
    baseURL,
    headers: token ? { Authorization: `Bearer ${token}` } : undefined,
    validateStatus: null,
  });
  return ({ method, path, body, headers, signal }) =>
    http.request({
      method,
      url: path,
      data: body,
      signal,
      // With no body axios would still name a form as its type, which the backend refuses.
      headers: { ...headers, 'Content-Type': body ? 'application/json' : false },
    });
}
