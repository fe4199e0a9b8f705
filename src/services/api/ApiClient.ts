import type { AxiosRequestConfig } from 'axios';

import { ApiError, isUnauthorizedError } from './ApiError';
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
  /**
   * The request rejects with `signed_out` unless the tokens belong to `userId`. A request that
   * carries local data must set `userId`.
   */
  userId?: string;
  /** `timeoutMs` overrides the default timeout for a large response. */
  timeoutMs?: number;
}

/** `ApiClient` is the typed HTTP API. Every method rejects with an `ApiError`. */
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

  /** Sends a request to a route under `/auth`, without an Authorization header. */
  postPublic<Path extends ApiPath<'post'>>(
    url: Path,
    body: ApiBody<'post', Path>,
  ): Promise<ApiResponse<'post', Path>> {
    return this.sendRequest({ method: 'post', url, data: body });
  }

  /** Returns the JSON text of `GET /export`. Only its first key is checked, because parsing it would need several times its size. */
  async downloadExport(timeoutMs: number): Promise<string> {
    const text = await this.sendAuthorized<string>({
      url: '/export',
      timeout: timeoutMs,
      responseType: 'text',
      // `toApiError` requires the parsed body of a 401.
      transformResponse: (body: string, _headers, status) =>
        status === 401 && body.startsWith('{') ? JSON.parse(body) : body,
    });
    if (text.startsWith('{"exportedAt":') && text.endsWith('}')) return text;
    throw new ApiError(
      'unexpected_response',
      'get /export: response is not an export',
    );
  }

  private async sendAuthorized<Body>(
    config: AxiosRequestConfig,
    requiredUserId?: string,
  ): Promise<Body> {
    const credentials = await this.tokens.getCredentials();
    const userId = requiredUserId ?? credentials.userId;
    try {
      return await this.sendWithCredentials(userId, credentials, config);
    } catch (error) {
      if (!isUnauthorizedError(error)) throw error;
    }

    const refreshed = await this.tokens.refreshCredentials(credentials);
    try {
      return await this.sendWithCredentials(userId, refreshed, config);
    } catch (error) {
      throw isUnauthorizedError(error)
        ? await this.tokens.expireSession()
        : error;
    }
  }

  private async sendWithCredentials<Body>(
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
