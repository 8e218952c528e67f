import type { DraftJsonSchema } from '@form-kiosk/domain';
import { upperFirst } from 'es-toolkit';

/** The format that GenerationSchemaNode.swift decodes. */
type GenerationSchemaNode =
  | { kind: 'string' | 'boolean' | 'integer' | 'number' }
  | { kind: 'choice'; name: string; choices: string[] }
  | { kind: 'array'; items: GenerationSchemaNode; maxItemCount?: number }
  | {
      kind: 'object';
      name: string;
      properties: { name: string; isOptional: boolean; value: GenerationSchemaNode }[];
    };

/**
 * Converts a JSON Schema for Apple's guided generation, which requires a unique name for each
 * object and choice. Properties become an array because Swift does not preserve key order.
 */
export function buildGenerationSchema(schema: DraftJsonSchema, name: string): GenerationSchemaNode {
  switch (schema.type) {
    case 'string':
      return schema.enum ? { kind: 'choice', name, choices: schema.enum } : { kind: 'string' };
    case 'boolean':
    case 'integer':
    case 'number':
      return { kind: schema.type };
    case 'array':
      return {
        kind: 'array',
        items: buildGenerationSchema(schema.items, `${name}Item`),
        maxItemCount: schema.maxItems,
      };
    case 'object':
      return {
        kind: 'object',
        name,
        properties: Object.entries(schema.properties).map(([propertyName, propertySchema]) => ({
          name: propertyName,
          isOptional: !schema.required.includes(propertyName),
          value: buildGenerationSchema(propertySchema, name + upperFirst(propertyName)),
        })),
      };
  }
}
