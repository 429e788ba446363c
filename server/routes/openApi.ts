import {
  type Access,
  type Call,
  errorSchema,
  errorStatuses,
  type ErrorCode,
  idSchema,
  pathParameter,
} from '@recycling/contract';
import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';

import { version } from '../../package.json';

const access: Record<Access, { scheme?: string; errors: ErrorCode[] }> = {
  anyone: { errors: [] },
  user: { scheme: 'signInToken', errors: ['unauthorized'] },
  member: { scheme: 'signInToken', errors: ['unauthorized', 'no_household'] },
  bin: { scheme: 'binKey', errors: ['unauthorized', 'wrong_bin', 'rate_limited'] },
  staff: { scheme: 'staffToken', errors: ['unauthorized'] },
  operator: { scheme: 'staffToken', errors: ['unauthorized', 'forbidden'] },
};

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });
const file = (types: readonly string[]) => Object.fromEntries(types.map((type) => [type, {}]));

function describeOperation(operationId: string, call: Call): ZodOpenApiOperationObject {
  const ids = [...call.path.matchAll(pathParameter)].map(([, name]) => [name, idSchema]);
  const body = call.uploadMb ? file(['application/octet-stream']) : call.body && json(call.body);
  const reply = call.download ? file(call.download) : call.reply && json(call.reply);
  const { scheme, errors: accessErrors } = access[call.access];
  const errors = new Set<ErrorCode>([...accessErrors, ...(call.errors ?? []), 'unavailable']);
  if (body || call.query || call.idempotent || ids.length > 0) errors.add('bad_request');
  if (body) errors.add('too_large');
  if (body && call.idempotent && scheme) errors.add('key_reused');
  if (ids.length > 0) errors.add('not_found');

  const refusals = [...errors].map((code) => {
    const sharingStatus = [...errors].filter((other) => errorStatuses[other] === errorStatuses[code]);
    return [errorStatuses[code], { description: sharingStatus.join(', '), content: json(errorSchema) }];
  });
  return {
    operationId,
    summary: call.summary,
    security: scheme ? [{ [scheme]: [] }] : [],
    requestParams: {
      path: z.object(Object.fromEntries(ids)),
      query: call.query ?? z.object(),
      header: z.object(call.idempotent && { 'Idempotency-Key': z.string().optional() }),
    },
    requestBody: body && { required: true, content: body },
    responses: {
      [call.status]: { description: 'Done', content: reply },
      ...Object.fromEntries(refusals),
      ...(call.isUnhealthy && { 503: { description: 'Unhealthy', content: reply } }),
    },
  };
}

export function openApiDocument(calls: Record<string, Call>): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, call] of Object.entries(calls)) {
    paths[call.path] = { ...paths[call.path], [call.method]: describeOperation(name, call) };
  }
  const schemes = Object.values(access).flatMap(({ scheme }) =>
    scheme ? [[scheme, { type: 'http', scheme: 'bearer' }]] : [],
  );
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Household Recycling Rewards', version },
      paths,
      components: { securitySchemes: Object.fromEntries(schemes) },
    },
    {
      // A later version may add fields, which a generated client must not refuse.
      override({ jsonSchema }) {
        if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
      },
    },
  );
}
