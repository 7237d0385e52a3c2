// The protocol's zod schemas as Swift and Kotlin types, by way of JSON Schema.

import { reportSchema, sceneSchema } from '@pawchime/shared/watch/protocol';
import {
  InputData,
  JSONSchemaInput,
  quicktype,
  type Options,
} from 'quicktype-core';
import { z } from 'zod';

const MESSAGES = { WatchScene: sceneSchema, WatchReport: reportSchema };

async function render(options: Partial<Options>): Promise<string> {
  const schemas = new JSONSchemaInput(undefined);
  for (const [name, message] of Object.entries(MESSAGES)) {
    const schema = z.toJSONSchema(message, { target: 'draft-7' });
    await schemas.addSource({ name, schema: JSON.stringify(schema) });
  }
  const inputData = new InputData();
  inputData.addInput(schemas);
  const { lines } = await quicktype({
    inputData,
    indentation: '  ',
    leadingComments: [],
    ...options,
  });
  return `${lines.join('\n').trim()}\n`;
}

export const swiftTypes = () =>
  render({
    lang: 'swift',
    rendererOptions: { initializers: 'false', 'acronym-style': 'original' },
  });

export const kotlinTypes = (packageName: string) =>
  render({
    lang: 'kotlin',
    rendererOptions: {
      framework: 'kotlinx',
      package: packageName,
      'acronym-style': 'original',
    },
  });
