import { mapValues } from 'es-toolkit';
import * as fc from 'fast-check';
import { z } from 'zod';

const MAX_NUMBER = 1_000_000;

function createStringArbitrary({ format, pattern, minLength }) {
  if (format === 'date') {
    return fc
      .date({ min: new Date('2025-11-01'), max: new Date('2026-03-01'), noInvalidDate: true })
      .map(date => date.toISOString().slice(0, 10));
  }
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern), { size: 'xsmall' });
  }
  return minLength ? fc.uuid() : fc.string({ unit: 'binary' });
}

function createNodeArbitrary(node) {
  const alternatives = node.anyOf ?? node.oneOf ?? node.type?.map?.(type => ({ ...node, type }));
  if (alternatives) {
    return fc.oneof(...alternatives.map(createNodeArbitrary));
  }
  if (node.enum || 'const' in node) {
    return fc.constantFrom(...(node.enum ?? [node.const]));
  }
  const min = Math.max(node.minimum ?? 1, 0);
  const max = Math.min(node.maximum ?? MAX_NUMBER, MAX_NUMBER);
  switch (node.type) {
    case 'object':
      return fc.record(mapValues(node.properties, createNodeArbitrary), { noNullPrototype: true });
    case 'array':
      return node.prefixItems
        ? fc.tuple(...node.prefixItems.map(createNodeArbitrary))
        : fc.uniqueArray(createNodeArbitrary(node.items), {
            maxLength: node.maxItems ?? 3,
            selector: item => item.id ?? item,
          });
    case 'string':
      return createStringArbitrary(node);
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant(null);
  }
}

/** Generates values of a zod `schema`, so that a field added later is covered too. */
export function createSchemaArbitrary(schema) {
  return createNodeArbitrary(z.toJSONSchema(schema)).filter(
    value => schema.safeParse(value).success,
  );
}
