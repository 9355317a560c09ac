import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { createUploadForm, signUpOwner, type ApiResponse } from '@/test/support/apiClient';
import { createSolidImage } from '@/test/support/apiFixtures';

import {
  createPopulatedFamily,
  formatRequest,
  PROTECTED_ROUTES,
  PUBLIC_ROUTES,
  type RouteInput,
} from './support/routeTable';
import { setUpTestServer } from './support/testServer';

// For a longer search, set FUZZ_RUNS (cases per route) and FUZZ_SEED.
const FUZZ_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 2026),
  numRuns: Number(process.env.FUZZ_RUNS ?? 30),
  // Requests change the server's state, so a shrunk case would not be a smaller form of the failure.
  endOnFailure: true,
};

const BOUNDARY_VALUES: unknown[] = [
  ...['', ' ', 'a\0b', '\ud83d', '\udc00x', '🎄'.repeat(30), '🎄'.repeat(61), '\u0344'.repeat(30)],
  ...["'; --", '{"a"}', '\\', 'NULL', 'x'.repeat(5000), 'a\0@example.com', '<svg>', '<svg/>'],
  ...['2026-02-31', '0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '24:00', '23:59'],
  ...['1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59.9999999-23:59', '2026-12-01T23:59:60Z'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...[0, -1, 0.5, 5e-324, 32_768, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308],
  ...[null, undefined, true, [], [null], [[]], {}, { length: 1 }, { toString: null }],
];
const BOUNDARY_SEGMENTS = ['%00', '%', '%E0%A4%A', '%ED%A0%80', '__proto__', 'x'.repeat(3000)];

const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  fc.string({ unit: 'binary' }),
  fc.uuid(),
  fc.jsonValue({ maxDepth: 2 }),
);
const segmentArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_SEGMENTS, '2026-02-31', '9999999999.a', '1.a&cursor=2.b'),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
  fc.uuid(),
);

function listValuePaths(value: unknown): string[][] {
  const entries = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceValue(container: object, [key = '', ...rest]: string[], value: unknown): object {
  const copy = Object.assign(Array.isArray(container) ? [] : {}, container);
  const child = rest.length > 0 ? replaceValue(Reflect.get(container, key), rest, value) : value;
  return Object.assign(copy, { [key]: child });
}

/** Changes one part of a valid request, so that most cases get past the first validation rule. */
function createInputArbitrary(route: string, { params, body }: RouteInput) {
  const parameterNames = [...route.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
  const arbitraries = [
    ...parameterNames.map((name) =>
      segmentArbitrary.map((segment) => ({ params: { ...params, [name]: segment }, body })),
    ),
    ...listValuePaths(body).map((path) =>
      valueArbitrary.map((value) => ({ params, body: replaceValue(body ?? {}, path, value) })),
    ),
  ];
  if (!route.startsWith('GET')) {
    arbitraries.push(valueArbitrary.map((value) => ({ params, body: value as object })));
  }
  return fc.oneof<fc.Arbitrary<RouteInput>[]>(fc.constant({ params, body }), ...arbitraries);
}

function expectNoServerError({ status, body }: ApiResponse): void {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body.error.message).toEqual(expect.any(String));
}

jest.setTimeout(120_000);
const server = setUpTestServer();

test.each(Object.entries({ ...PUBLIC_ROUTES, ...PROTECTED_ROUTES }))(
  'no body or parameter makes %s fail with 5xx',
  async (route, getInput) => {
    const family = await createPopulatedFamily(server.url, 'Text');
    const { owner } = family;
    // Some fields reach SQL only when their record is created.
    const needsNewId = /^PUT .*:id$/.test(route);
    const validInput = getInput(family);

    await fc.assert(
      fc.asyncProperty(
        createInputArbitrary(route, validInput),
        segmentArbitrary,
        async ({ params, body }, cursor) => {
          const isIdReplaced = needsNewId && params === validInput.params;
          const input = { params: isIdReplaced ? { id: randomUUID() } : params, body };
          const [method, path] = formatRequest(route, owner.family.id, input);
          expectNoServerError(await owner.sendRequest(method, `${path}?cursor=${cursor}`, body));
        },
      ),
      { ...FUZZ_OPTIONS, seed: FUZZ_OPTIONS.seed + fc.hash(route) },
    );
    expectNoServerError(await family.coParent.pollChanges());
  },
);

test.each(['jpeg', 'png', 'webp'] as const)(
  'no corrupted %s upload fails with 5xx',
  async (format) => {
    const owner = await signUpOwner(server.url);
    const image = await createSolidImage().toFormat(format).toBuffer();

    await fc.assert(
      fc.asyncProperty(fc.nat(image.length - 1), fc.nat(255), async (offset, byte) => {
        expectNoServerError(
          await owner.uploadFile(Buffer.from(image).fill(byte, offset, offset + 1)),
        );
      }),
      FUZZ_OPTIONS,
    );
  },
);

test('no form field of an upload fails with 5xx', async () => {
  const owner = await signUpOwner(server.url);
  const image = await createSolidImage().png().toBuffer();
  const nameArbitrary = fc.constantFrom('mediaId', 'familyId', 'mediaId[]', 'a[99999999]', '');

  await fc.assert(
    fc.asyncProperty(nameArbitrary, valueArbitrary, async (name, value) => {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      const form = createUploadForm(image, { [name]: text });
      expectNoServerError(await owner.sendRequest('POST', '/media', form));
    }),
    FUZZ_OPTIONS,
  );
});

test('no truncated multipart body fails with 5xx', async () => {
  const owner = await signUpOwner(server.url);
  const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
  const body =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nbytes\r\n--b--';

  await fc.assert(
    fc.asyncProperty(fc.nat(body.length), async (length) => {
      expectNoServerError(
        await owner.sendRequest('POST', '/media', body.slice(0, length), headers),
      );
    }),
    FUZZ_OPTIONS,
  );
});
