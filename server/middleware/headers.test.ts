import { expect, test } from 'vitest';

import { TestCity } from '../testing/testCity';

test("a bin gets none of a browser's headers, even with an error, and a phone gets them", async () => {
  const city = await TestCity.start();
  const [bin, owner] = await Promise.all([city.bin(), city.owner()]);
  const names = ({ headers }: { headers: Headers }) => [...headers.keys()];
  const needed = ['cache-control', 'connection', 'content-length', 'content-type', 'date', 'keep-alive'];

  expect(names(await bin.check((await owner.issue()).token))).toEqual(needed);
  expect(names(await bin.fetch('/bin/settings'))).toEqual(needed);
  expect(names(await bin.check('no code')).filter((name) => !needed.includes(name))).toEqual(['etag']);
  expect(names(await owner.fetch('/bins'))).toEqual(
    expect.arrayContaining(['content-security-policy', 'access-control-allow-origin']),
  );
});
