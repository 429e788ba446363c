import {
  type Access,
  type Call,
  errorSchema,
  errorStatuses,
  type ErrorWord,
  idSchema,
  pathParameter,
} from '@recycling/contract';
import * as z from 'zod';

import { version } from '../../package.json';

type Json = Record<string, unknown>;

const access: Record<Access, { scheme?: string; errors: ErrorWord[] }> = {
  anyone: { errors: [] },
  user: { scheme: 'signInToken', errors: ['unauthorized'] },
  member: { scheme: 'signInToken', errors: ['unauthorized', 'no_household'] },
  bin: { scheme: 'binKey', errors: ['unauthorized', 'wrong_bin', 'rate_limited'] },
  staff: { scheme: 'staffToken', errors: ['unauthorized'] },
  operator: { scheme: 'staffToken', errors: ['unauthorized', 'forbidden'] },
};

/** Converts a schema, and moves the named records that it holds into `records`. */
function jsonSchema(schema: z.ZodType, io: 'input' | 'output', records: Json): Json {
  // Wrapped, so that a named record at the top becomes a reference too.
  const converted = JSON.stringify(z.toJSONSchema(z.object({ schema }), { io, override: allowNewFields }));
  const { $defs, properties } = JSON.parse(converted.replaceAll('#/$defs/', '#/components/schemas/')) as {
    $defs?: Json;
    properties: { schema: Json };
  };
  Object.assign(records, $defs);
  return properties.schema;
}

/** A later version may add fields, which a generated client must not refuse. */
function allowNewFields({ jsonSchema: node }: { jsonSchema: Json }): void {
  if (node.additionalProperties === false) delete node.additionalProperties;
  delete node.id;
}

function parametersOf(call: Call, records: Json): Json[] {
  const parameter = (name: string, place: string, schema: z.ZodType): Json => ({
    name,
    in: place,
    required: !schema.safeParse(undefined).success,
    schema: jsonSchema(schema, 'input', records),
  });
  return [
    ...[...call.path.matchAll(pathParameter)].map(([, name = '']) => parameter(name, 'path', idSchema)),
    ...Object.entries(call.query?.shape ?? {}).map(([name, schema]) => parameter(name, 'query', schema as z.ZodType)),
    ...(call.idempotent ? [parameter('Idempotency-Key', 'header', z.string().optional())] : []),
  ];
}

function operationOf(name: string, call: Call, records: Json): Json {
  const content = (schema: z.ZodType, io: 'input' | 'output'): Json => ({
    'application/json': { schema: jsonSchema(schema, io, records) },
  });
  const file = (types: readonly string[]): Json => Object.fromEntries(types.map((type) => [type, {}]));
  const body = call.uploadMb ? file(['application/octet-stream']) : call.body && content(call.body, 'input');
  const reply = call.download ? file(call.download) : call.reply && content(call.reply, 'output');
  const parameters = parametersOf(call, records);
  const { scheme, errors: accessErrors } = access[call.access];
  const errors = new Set<ErrorWord>([...accessErrors, ...(call.errors ?? []), 'unavailable']);
  if (body || parameters.length > 0) errors.add('bad_request');
  if (body) errors.add('too_large');
  if (call.path.includes('{')) errors.add('not_found');

  const responses: Json = {
    [call.status]: { description: 'Done', content: reply },
  };
  for (const word of errors) {
    const sharingStatus = [...errors].filter((other) => errorStatuses[other] === errorStatuses[word]);
    responses[errorStatuses[word]] = { description: sharingStatus.join(', '), content: content(errorSchema, 'output') };
  }
  return {
    operationId: name,
    summary: call.summary,
    security: scheme ? [{ [scheme]: [] }] : [],
    parameters,
    requestBody: body && { required: true, content: body },
    responses,
  };
}

export function openApiDocument(calls: Record<string, Call>): Json {
  const paths: Record<string, Json> = {};
  const records: Json = {};
  for (const [name, call] of Object.entries(calls)) {
    paths[call.path] = { ...paths[call.path], [call.method]: operationOf(name, call, records) };
  }
  const schemes = Object.values(access).flatMap(({ scheme }) =>
    scheme ? [[scheme, { type: 'http', scheme: 'bearer' }]] : [],
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Household Recycling Rewards', version },
    paths,
    components: { schemas: records, securitySchemes: Object.fromEntries(schemes) },
  };
}
