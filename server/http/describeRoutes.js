/**
 * Gives a function that builds the options of routes which share an OpenAPI tag. `schemas` has:
 *
 * - `body` and `querystring`: yup schemas, checked before the handler runs.
 * - `takes`: a schema for each media type of a body that the handler checks itself.
 * - `replies`: by status, a shape from shapes.js or null for no body. JSON errors go without saying.
 */
export const describeRoutes = (tag) => (access, summary, schemas, config) => ({
  config: { access, ...config },
  schema: { summary, tags: [tag], ...schemas },
});
