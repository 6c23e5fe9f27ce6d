export function createProvidersFeature() {
  return {routes: []};
}
