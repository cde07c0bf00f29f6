import axios, { type AxiosInstance } from 'axios';
import type { ServerConnection } from '../interfaces/adapters.interface';
import { convertToApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

interface HttpClientOptions {
  serverConnection: ServerConnection;
  getToken(): Promise<string | null>;
  /** The server refused the current token. */
  onUnauthorized(): void;
  /** Called after each request with whether any reply arrived. */
  onReachability(isReachable: boolean): void;
}

/** A failed request rejects with an `ApiError`; an aborted one with axios's `CanceledError`. */
export function createHttpClient({
  serverConnection,
  getToken,
  onUnauthorized,
  onReachability,
}: HttpClientOptions): AxiosInstance {
  const httpClient = axios.create({
    baseURL: serverConnection.apiUrl,
    adapter: serverConnection.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // A proxy's HTML page with status 200 must not count as a confirmation.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });

  async function getAuthorization(): Promise<string | undefined> {
    const token = await getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  httpClient.interceptors.request.use(async config => {
    config.headers.Authorization = await getAuthorization();
    return config;
  });

  httpClient.interceptors.response.use(
    response => {
      onReachability(true);
      return response;
    },
    async (error: unknown) => {
      if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') {
        throw error;
      }
      const apiError = convertToApiError(error);
      onReachability(apiError.statusCode !== null);
      // A late 401 for a replaced token says nothing about the current one.
      if (
        apiError.statusCode === 401 &&
        error.config?.headers.Authorization === (await getAuthorization())
      ) {
        onUnauthorized();
      }
      throw apiError;
    },
  );

  return httpClient;
}
