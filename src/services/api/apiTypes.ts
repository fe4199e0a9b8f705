import type { components, paths } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** `ApiPath` is the union of the paths that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object>
    ? Path
    : never;
}[keyof paths];

type Operation<
  Method extends HttpMethod,
  Path extends keyof paths,
> = paths[Path][Method];

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Content };
}
  ? Content
  : void;

export type ApiQuery<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: { query?: infer Query } }
    ? Query
    : never;

export type ApiBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body }
    ? JsonContent<Body>
    : never;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
