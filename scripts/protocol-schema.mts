/** Writes docs/protocol.schema.json from the schemas in protocol/. */
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { robotJsonSchema } from '../protocol/jsonSchema';

const filepath = fileURLToPath(new URL('../docs/protocol.schema.json', import.meta.url));
const options = { ...(await resolveConfig(filepath)), filepath };
writeFileSync(filepath, await format(JSON.stringify(robotJsonSchema()), options));
