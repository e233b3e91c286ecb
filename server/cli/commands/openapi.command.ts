import type { Command } from 'commander';
import { z } from 'zod';
import {
  createDocument,
  type ZodObjectInput,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { IDEMPOTENCY_HEADER } from '../../../contract/headers';
import { refusalSchema } from '../../../contract/refusal';
import type { Route } from '../../../contract/route';
import { routesBySubject } from '../../../contract/routes';
import { version } from '../manifest';
import { print } from '../output';

const keyHeader = z.object({ [IDEMPOTENCY_HEADER]: z.string().optional() });

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

const operationOf = (route: Route): ZodOpenApiOperationObject => {
  const isPublic = route.access === 'public';
  return {
    summary: route.summary,
    description:
      isPublic || route.access === 'member'
        ? undefined
        : `For the ${route.access} role.`,
    security: isPublic ? [] : [{ token: [] }],
    requestParams: {
      ...(route.params && { path: route.params as ZodObjectInput }),
      ...(route.query && { query: route.query as ZodObjectInput }),
      ...(!isPublic && route.method !== 'GET' && { header: keyHeader }),
    },
    requestBody: route.body && { content: json(route.body) },
    responses: {
      200: { description: 'Done', content: json(route.response) },
      '4XX': { description: 'Refused', content: json(refusalSchema) },
    },
  };
};

const describeApi = (): object => {
  const paths: ZodOpenApiPathsObject = {};
  for (const [subject, routes] of Object.entries(routesBySubject)) {
    for (const [name, route] of Object.entries(routes)) {
      const path = route.path.replace(/:(\w+)/g, '{$1}');
      paths[path] = {
        ...paths[path],
        [route.method.toLowerCase()]: {
          operationId: `${subject}.${name}`,
          tags: [subject],
          ...operationOf(route),
        },
      };
    }
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sayworth', version },
    paths,
    components: {
      schemas: { Refusal: refusalSchema },
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  });
};

export const addOpenApiCommand = (program: Command): Command =>
  program
    .command('openapi')
    .description('print the API’s OpenAPI document')
    .action(() => print(JSON.stringify(describeApi(), null, 2)));
