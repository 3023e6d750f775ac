import { OpenApiGeneratorV31, type RouteConfig } from "@asteasolutions/zod-to-openapi";
import type { Endpoint } from "@festival/shared/contract/endpoint";
import { errorSchema } from "@festival/shared/contract/errors";

function describe(endpoint: Endpoint): RouteConfig {
  const { body, response, produces } = endpoint;
  const bodyType = endpoint.uploadLimitBytes ? "multipart/form-data" : "application/json";
  const content = produces
    ? { [produces]: { schema: { type: "string", format: "binary" } as const } }
    : response && { "application/json": { schema: response } };
  return {
    method: endpoint.method.toLowerCase() as RouteConfig["method"],
    path: endpoint.path.replace(/:(\w+)/g, "{$1}"),
    summary: endpoint.summary,
    description: endpoint.access === "editor" ? "Catalog editors only." : undefined,
    security: endpoint.access === "anyone" ? [] : [{ accessToken: [] }],
    request: {
      params: endpoint.params,
      query: endpoint.query,
      body: body && { required: true, content: { [bodyType]: { schema: body } } },
    },
    responses: {
      [content ? (endpoint.status ?? 200) : 204]: { description: "Success", content },
      default: { description: "Error", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

export const openApiDocument = (endpoints: Endpoint[]): object =>
  new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "accessToken",
      component: { type: "http", scheme: "bearer" },
    },
    ...endpoints.map((endpoint) => ({ type: "route" as const, route: describe(endpoint) })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Music Festival Schedule", version: "1" },
  });
