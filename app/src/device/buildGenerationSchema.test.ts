import { buildGenerationSchema } from './buildGenerationSchema';

function buildObjectSchema(properties, required = []) {
  return { type: 'object', properties, required, additionalProperties: false };
}

test('buildGenerationSchema lists properties in declaration order', () => {
  const schema = buildObjectSchema({ label: { type: 'string' }, help: { type: 'string' } });

  const { properties } = buildGenerationSchema(schema, 'Form');

  expect(properties.map(({ name }) => name)).toEqual(['label', 'help']);
});

test('buildGenerationSchema marks properties outside `required` as optional', () => {
  const schema = buildObjectSchema({ min: { type: 'number' }, max: { type: 'number' } }, ['min']);

  const { properties } = buildGenerationSchema(schema, 'Form');

  expect(properties.map(({ isOptional }) => isOptional)).toEqual([false, true]);
});

test('buildGenerationSchema converts a string enum to a choice', () => {
  const node = buildGenerationSchema({ type: 'string', enum: ['email', 'date'] }, 'Type');

  expect(node).toEqual({ kind: 'choice', name: 'Type', choices: ['email', 'date'] });
});

test('buildGenerationSchema names a nested object after its path', () => {
  const schema = buildObjectSchema({ questions: { type: 'array', items: buildObjectSchema({}) } });

  const { properties } = buildGenerationSchema(schema, 'Form');

  expect(properties[0].value.items.name).toBe('FormQuestionsItem');
});

test('buildGenerationSchema keeps the maximum length of an array', () => {
  const schema = { type: 'array', items: { type: 'integer' }, maxItems: 3 };

  expect(buildGenerationSchema(schema, 'Values').maxItemCount).toBe(3);
});
