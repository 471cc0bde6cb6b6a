import SchemaParser from '@apidevtools/json-schema-ref-parser';
import { resolveServerPath } from '../../src/serverPaths';
import type { operations } from '../../src/types/api.generated';

interface Schema {
  type?: string | string[];
  format?: string;
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  operationId: keyof operations;
  security?: unknown[];
  parameters?: { name: string; in: 'path' | 'query'; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

export interface RequestField {
  location: 'path' | 'query' | 'body';
  name: string;
  /** The JSON Schema format of the value, or of an array's items. */
  format?: string;
  isText: boolean;
}

export interface ContractOperation {
  operationId: keyof operations;
  method: 'get' | 'head' | 'put' | 'post' | 'patch' | 'delete';
  path: string;
  isPrivate: boolean;
  fields: RequestField[];
}

function describeField(
  location: RequestField['location'],
  name: string,
  { type, format, items }: Schema,
): RequestField {
  const isText = [type].flat().includes('string') && !format;
  return { location, name, format: items?.format ?? format, isText };
}

function listFields({ parameters = [], requestBody }: OperationObject): RequestField[] {
  const bodyProperties = Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
    Object.entries(schema.properties ?? {}),
  );
  return [
    ...parameters.map(({ in: location, name, schema }) => describeField(location, name, schema)),
    ...bodyProperties.map(([name, schema]) => describeField('body', name, schema)),
  ];
}

/** Every operation of openapi.yaml, so that a new route is tested without a new test. */
export async function loadContractOperations(): Promise<ContractOperation[]> {
  const { paths } = await SchemaParser.dereference<{
    paths: Record<string, Record<string, OperationObject>>;
  }>(resolveServerPath('openapi.yaml'));

  return Object.entries(paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({
      operationId: operation.operationId,
      method: method as ContractOperation['method'],
      path,
      isPrivate: operation.security?.length !== 0,
      fields: listFields(operation),
    })),
  );
}
