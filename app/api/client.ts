import axios, { AxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { Tokens, TokenStorage } from '@/device/types';
import { toApiError, type ApiError } from './errors';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 20_000;

declare module 'axios' {
  interface AxiosRequestConfig {
    isRetry?: boolean;
  }
}

function authorize(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function createInstance(apiUrl: string): AxiosInstance {
  const instance = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });
  // A captive portal answers 200 with a page of its own, which means that the API was not reached.
  instance.interceptors.response.use((response) => {
    if (response.status === 204 || String(response.headers['content-type']).includes('json')) return response;
    throw new AxiosError('The response is not JSON.', AxiosError.ERR_NETWORK, response.config);
  });
  return instance;
}

/** Sends requests with the session's access token, and renews that token once when it is refused. */
export class ApiClient {
  /** For the routes that need no session. */
  readonly anonymous: AxiosInstance;
  readonly authenticated: AxiosInstance;
  private tokens: Tokens | null | undefined;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    apiUrl: string,
    private readonly tokenStorage: TokenStorage,
    private readonly onSessionRevoked: (error: ApiError) => void
  ) {
    this.anonymous = createInstance(apiUrl);
    this.authenticated = createInstance(apiUrl);
    this.authenticated.interceptors.request.use(async (config) => {
      const accessToken = await this.getAccessToken();
      if (accessToken) config.headers.Authorization = `Bearer ${accessToken}`;
      return config;
    });
    this.authenticated.interceptors.response.use(undefined, (error) => this.retryWithNewToken(error));
  }

  async getAccessToken(): Promise<string | undefined> {
    return (await this.getTokens())?.accessToken;
  }

  async setTokens(response: Schemas['Tokens']): Promise<void> {
    this.tokens = { accessToken: response.access_token, refreshToken: response.refresh_token };
    await this.tokenStorage.saveTokens(this.tokens);
  }

  /** Deletes the tokens, and asks the server to revoke them without waiting for its answer. */
  async endSession(): Promise<void> {
    const tokens = await this.getTokens();
    this.tokens = null;
    await this.tokenStorage.clearTokens();
    if (tokens) {
      // Signing out works offline too; the server's session then expires by itself.
      this.anonymous.post('/auth/logout', undefined, authorize(tokens.refreshToken)).catch(() => undefined);
    }
  }

  private async getTokens(): Promise<Tokens | null> {
    if (this.tokens === undefined) {
      const storedTokens = await this.tokenStorage.loadTokens();
      // A sign-in or sign-out during the read takes precedence.
      if (this.tokens === undefined) this.tokens = storedTokens;
    }
    return this.tokens;
  }

  private async retryWithNewToken(error: unknown): Promise<unknown> {
    if (!axios.isAxiosError(error) || !error.config) throw error;
    const apiError = toApiError(error);
    const usedCurrentToken = error.config.headers.Authorization === `Bearer ${this.tokens?.accessToken}`;

    if (apiError.status === 401 && this.tokens && !error.config.isRetry) {
      if (usedCurrentToken) {
        this.pendingRefresh ??= this.refreshAccessToken(this.tokens).finally(() => (this.pendingRefresh = null));
        await this.pendingRefresh;
      }
      return this.authenticated.request({ ...error.config, isRetry: true });
    }
    if (usedCurrentToken || !this.tokens) this.reportRevocation(apiError);
    throw error;
  }

  private async refreshAccessToken(tokens: Tokens): Promise<void> {
    try {
      const { data } = await this.anonymous.post<Schemas['AccessToken']>(
        '/auth/refresh',
        undefined,
        authorize(tokens.refreshToken)
      );
      // The session may have ended while the request was pending.
      if (this.tokens === tokens) await this.setTokens({ ...data, refresh_token: tokens.refreshToken });
    } catch (error) {
      if (this.tokens === tokens) this.reportRevocation(toApiError(error));
      throw error;
    }
  }

  private reportRevocation(error: ApiError): void {
    if (error.status === 401 || error.code === 'USER_DISABLED') this.onSessionRevoked(error);
  }
}
