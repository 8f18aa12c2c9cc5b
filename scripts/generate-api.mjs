// Writes openapi.json from the server, and the app's types and input limits from openapi.json.
// With --check it writes nothing and fails if a file is stale.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';
import { backendDirectory, pythonPath } from './backend.mjs';

const HEADER = '// Generated from openapi.json by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems', 'pattern'];

function mapNonEmpty(object, mapValue) {
  const entries = Object.entries(object).map(([key, value]) => [key, mapValue(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

function extractLimits(property) {
  const entries = Object.entries(property.anyOf?.[0] ?? property);
  return Object.fromEntries(entries.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)));
}

const documentText = execFileSync(pythonPath, ['-m', 'tools.export_openapi'], {
  cwd: backendDirectory,
  encoding: 'utf8',
});
const document = JSON.parse(documentText);
const limits = mapNonEmpty(document.components.schemas, (schema) =>
  mapNonEmpty(schema.properties ?? {}, extractLimits),
);
const types = astToString(await openapiTS(document, { defaultNonNullable: false }));
const contentByPath = {
  'openapi.json': documentText,
  'src/api/generated/schema.ts': HEADER + types,
  'src/api/generated/limits.ts': `${HEADER}export const limits = ${JSON.stringify(limits, null, 2)} as const;\n`,
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
