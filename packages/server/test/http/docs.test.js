// The manual agrees with /openapi.json and with the settings that are read.
import { readFileSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { settingsSchema } from '../../src/config/settings';
import { openApi } from '../support/testApi';

const read = name =>
  readFileSync(new URL(`../../../../${name}`, import.meta.url), 'utf8');

const api = await openApi({ standIn: true });
afterAll(() => api.close());

const { paths } = (await api.get('/openapi.json')).body;
const described = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => [
    `${method.toUpperCase()} ${path}`,
    operation,
  ])
);

/** For each call's heading, the meaning of each parameter in its list. */
const documented = Object.fromEntries(
  [...read('docs/api.md').matchAll(/^### `(.+)`\n((?:(?!#).*\n)+)/gm)].map(
    ([, call, text]) => [
      call,
      Object.fromEntries(
        [...text.matchAll(/^- `(\w+)`: (.+(?:\n {2}.+)*)/gm)].map(
          ([, name, meaning]) => [name, meaning]
        )
      ),
    ]
  )
);

function inputsOf({ parameters, requestBody }) {
  const body = requestBody?.content['application/json'].schema;
  return [
    ...parameters.filter(parameter => parameter.in === 'query'),
    ...Object.entries(body?.properties ?? {}).map(([name, schema]) => ({
      name,
      schema,
      required: body.required?.includes(name) ?? false,
    })),
  ];
}

test('every call is documented, and no other', () => {
  expect(Object.keys(documented).sort()).toEqual(
    described.map(([call]) => call).sort()
  );
});

test.each(described)(
  '%s has its parameters, ranges and choices',
  (call, operation) => {
    const inputs = inputsOf(operation);
    expect(Object.keys(documented[call]).sort()).toEqual(
      inputs.map(({ name }) => name).sort()
    );
    for (const { name, required, schema } of inputs) {
      const meaning = documented[call][name];
      expect(meaning.includes('Required'), name).toBe(required);
      const range = /^[\d.]+ to \d+$/.exec(schema.description) ?? [];
      for (const word of [...range, ...(schema.enum ?? [])])
        expect(meaning).toContain(word);
    }
  }
);

test.each(['docs/deployment.md', '.env.example'])(
  '%s names every setting',
  file => {
    for (const name of Object.keys(settingsSchema.shape))
      expect(read(file)).toContain(name);
  }
);
