import type { ApiError, paths } from '../../src/types/api.generated';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

/** Every operation of openapi.yaml as 'METHOD /path/{parameter}'. */
export type Route = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object ? `${Uppercase<Name>} ${Path}` : never;
  }[Method];
}[keyof paths];

type Operation<Name extends Route> = Name extends `${infer Verb} ${infer Path extends keyof paths}`
  ? paths[Path][Lowercase<Verb> & Method]
  : never;

type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : void;

type RouteHandler<Definition> = Definition extends {
  parameters: { path?: infer Params; query?: infer Query };
  requestBody?: infer Body;
  responses: infer Responses;
}
  ? (request: {
      params: NonNullable<Params>;
      query: NonNullable<Query>;
      body: Content<NonNullable<Body>>;
    }) =>
      | Content<Responses[Exclude<keyof Responses, 'default'>]>
      | Promise<Content<Responses[Exclude<keyof Responses, 'default'>]>>
  : never;

/** A handler returns the response body, or throws an ApiRefusal. */
export type Handlers = { [Name in Route]?: RouteHandler<Operation<Name>> };

export class ApiRefusal extends Error {
  readonly status: number;
  readonly body: ApiError;

  constructor(status: number, code: string, message: string, field?: string) {
    super(message);
    this.status = status;
    this.body = { code, message, field };
  }
}
