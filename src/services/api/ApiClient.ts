import type { AxiosRequestConfig } from 'axios';

import { ApiError, isTokenRefusal } from './ApiError';
import type {
  ApiBody,
  ApiPath,
  ApiQuery,
  ApiResponse,
  HttpMethod,
} from './apiTypes';
import type { HttpSender } from './createHttpSender';
import type { Credentials, TokenManager } from './TokenManager';

interface RequestOptions<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> {
  query?: ApiQuery<Method, Path>;
  body?: ApiBody<Method, Path>;
  /** Refuses to send under another user's token. Pass it with a user's local data. */
  userId?: string;
  /** For a response that can be large. */
  timeoutMs?: number;
}

/** The typed HTTP API. Every method rejects with an `ApiError`. */
export class ApiClient {
  constructor(
    private readonly sendRequest: HttpSender,
    private readonly tokens: TokenManager,
  ) {}

  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    url: Path,
    { query, body, userId, timeoutMs }: RequestOptions<Method, Path> = {},
  ): Promise<ApiResponse<Method, Path>> {
    return this.sendAuthorized(
      { method, url, params: query, data: body, timeout: timeoutMs },
      userId,
    );
  }

  /** For the routes under `/auth`, which take no token. */
  postPublic<Path extends ApiPath<'post'>>(
    url: Path,
    body: ApiBody<'post', Path>,
  ): Promise<ApiResponse<'post', Path>> {
    return this.sendRequest({ method: 'post', url, data: body });
  }

  /** Gives a large response unparsed. */
  downloadText(url: ApiPath<'get'>, timeoutMs: number): Promise<string> {
    return this.sendAuthorized({
      url,
      timeout: timeoutMs,
      transformResponse: (text: string, _headers, status) =>
        status === 200 ? text : JSON.parse(text),
    });
  }

  private async sendAuthorized<Body>(
    config: AxiosRequestConfig,
    requiredUserId?: string,
  ): Promise<Body> {
    const credentials = await this.tokens.getCredentials();
    const userId = requiredUserId ?? credentials.userId;
    try {
      return await this.sendAs(userId, credentials, config);
    } catch (error) {
      if (!isTokenRefusal(error)) throw error;
    }

    const refreshed = await this.tokens.refreshCredentials(credentials);
    try {
      return await this.sendAs(userId, refreshed, config);
    } catch (error) {
      throw isTokenRefusal(error) ? await this.tokens.expireSession() : error;
    }
  }

  private async sendAs<Body>(
    userId: string,
    credentials: Credentials,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    if (credentials.userId !== userId) {
      throw new ApiError('signed_out', `User ${userId} is no longer signed in`);
    }
    return this.sendRequest({
      ...config,
      headers: { Authorization: `Bearer ${credentials.accessToken}` },
    });
  }
}
