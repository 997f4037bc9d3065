/** Gives a function that builds the options of routes which share an OpenAPI tag. */
export const describeRoutes = (tag) => (access, summary, schemas) => ({
  config: { access },
  schema: { summary, tags: [tag], ...schemas },
});
