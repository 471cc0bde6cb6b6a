import type { RequestHandler } from 'express';
import type { operations } from '../types/api.generated';

type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } }
  ? Body
  : never;

type RequestBody<Message> = Message extends { content: infer Content }
  ? Content[keyof Content]
  : never;

type SuccessResponse<Responses> = Responses[Exclude<keyof Responses, 'default'>];

/** An Express handler typed from an operation of openapi.yaml. */
export type Handler<OperationId extends keyof operations> = RequestHandler<
  NonNullable<operations[OperationId]['parameters']['path']>,
  JsonBody<SuccessResponse<operations[OperationId]['responses']>>,
  RequestBody<operations[OperationId]['requestBody']>,
  NonNullable<operations[OperationId]['parameters']['query']>
>;
