import type {
  ApiBody,
  ApiPath,
  ApiQuery,
  ApiResponse,
  ApiSchemas,
  HttpMethod,
} from '@/services/api/apiTypes';

interface RouteRequest<
  Method extends HttpMethod,
  Path extends ApiPath<Method>,
> {
  /** `userId` is empty on the routes under `/auth`. */
  userId: string;
  query: NonNullable<ApiQuery<Method, Path>>;
  body: ApiBody<Method, Path>;
}

/**
 * `Routes` maps keys such as `'put /trips'` to handlers whose types derive from the generated
 * schema.
 */
export type Routes = {
  [
    Key in RouteKey
  ]?: Key extends `${infer Method extends HttpMethod} ${infer Path}`
    ? Path extends ApiPath<Method>
      ? (
          request: RouteRequest<Method, Path>,
        ) => ApiResponse<Method, Path> | Promise<ApiResponse<Method, Path>>
      : never
    : never;
};

export type RouteKey = {
  [Method in HttpMethod]: `${Method} ${ApiPath<Method>}`;
}[HttpMethod];

/** `MemoryServer.adapter` converts a thrown `RouteError` to an error response. */
export class RouteError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorDto']['code'],
    message: string = code,
  ) {
    super(message);
  }
}
