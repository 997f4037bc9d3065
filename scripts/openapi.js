// Writes docs/openapi.json, or the file given, from the routes of a real server.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { STATUS_CODES } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import { isSchema } from 'yup';
import { readConfig } from '../server/config.js';
import { ERROR, TEXT } from '../server/http/shapes.js';
import { startServer } from '../server/server.js';
import { fromRoot } from './shell.js';

const PATH_PARAMETER = /:(\w+)/g;

const bearer = (description) => ({ type: 'http', scheme: 'bearer', description });

const namedShapes = new Map();

// Lists each named shape once, under components, and refers to it there.
const withReferences = (shape) =>
  JSON.parse(JSON.stringify(shape), (_key, node) => {
    if (typeof node?.title !== 'string') return node;
    namedShapes.set(node.title, node);
    return { $ref: `#/components/schemas/${node.title}` };
  });

function responseOf(description, shape) {
  if (shape === null) return { description };
  const content = shape.content ?? { 'application/json': { schema: withReferences(shape) } };
  return { description, content };
}

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

// The converter gives every object a default, and leaves null out of a nullable field's choices.
function corrected(_key, node) {
  if (node?.type === 'object') return { ...node, default: undefined };
  if (node?.enum && node.type.includes('null')) return { ...node, enum: [...node.enum, null] };
  return node;
}

const toJsonSchema = (schema) =>
  isSchema(schema) ? JSON.parse(JSON.stringify(convertSchema(schema), corrected)) : schema;

async function listRoutes() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'solar-monitor-openapi-'));
  try {
    const server = await startServer(readConfig({ DATA_DIR, PORT: '0', LOG_LEVEL: 'error' }));
    await server.stop();
    return server.context.routes;
  } finally {
    rmSync(DATA_DIR, { recursive: true });
  }
}

function parametersOf({ url, schema: { querystring } }) {
  const { properties = {}, required = [] } = querystring ? toJsonSchema(querystring) : {};
  return [
    ...[...url.matchAll(PATH_PARAMETER)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: TEXT,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  ];
}

function accessOf({ url, config: { access } }) {
  if (url.startsWith('/gateway/')) return { security: [{ gatewayKey: [] }] };
  if (access === 'public') return { security: [] };
  return access === 'user' ? {} : { description: `Least role on the site: ${access}.` };
}

function operationOf(route) {
  const { summary, tags, body, replies } = route.schema;
  if (!replies) throw new Error(`${route.method} ${route.url} describes no replies`);
  const takes = body ? { 'application/json': body } : route.schema.takes;
  return {
    summary,
    tags,
    ...accessOf(route),
    parameters: parametersOf(route),
    requestBody: takes && {
      content: mapValues(takes, (schema) => ({ schema: toJsonSchema(schema) })),
    },
    responses: {
      ...mapValues(replies, (shape, status) => responseOf(STATUS_CODES[status], shape)),
      '4XX': { $ref: '#/components/responses/Error' },
      '5XX': { $ref: '#/components/responses/Error' },
    },
  };
}

const paths = {};
for (const route of await listRoutes()) {
  const operations = (paths[route.url.replace(PATH_PARAMETER, '{$1}')] ??= {});
  operations[route.method.toLowerCase()] = operationOf(route);
}

const { version, description } = JSON.parse(readFileSync(fromRoot('package.json'), 'utf8'));
const document = {
  openapi: '3.1.0',
  info: { title: 'Solar Monitor', version, description },
  security: [{ session: [] }],
  paths,
  components: {
    securitySchemes: {
      session: bearer('From signing in, or from `solar-monitor admin token`'),
      gatewayKey: bearer("The site's gateway key"),
    },
    responses: { Error: responseOf('A refusal or a failure', ERROR) },
    schemas: Object.fromEntries(namedShapes),
  },
};
const file = process.argv[2] ?? fromRoot('docs/openapi.json');
writeFileSync(file, `${JSON.stringify(document, null, 2)}\n`);
console.log(`Wrote ${file}`);
