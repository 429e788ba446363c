import { calls, categories } from '@recycling/contract';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, test } from 'vitest';

import { TestCity } from '../testing/testCity';

test('/openapi.json is valid, needs no token, and describes every call', async () => {
  const { body } = await (await TestCity.start()).visitor.fetch('/openapi.json');

  expect(await new Validator().validate(body)).toEqual({ valid: true });
  for (const [name, { path, method }] of Object.entries(calls)) expect(body.paths[path][method].operationId).toBe(name);
  const issue = body.paths['/codes'].post;
  expect(issue.responses[201].content['application/json'].schema).toEqual({
    $ref: '#/components/schemas/DisposalCode',
  });
  expect(issue.responses[409].description).toBe('code_limit, key_reused');
  expect(body.components.schemas.DisposalCode.required).toContain('token');
  expect(body.components.schemas.DisposalCode.properties.category.enum).toEqual(categories);
  expect(body.components.schemas.Voucher.properties.status.enum).toEqual(['issued', 'used', 'expired']);
});
