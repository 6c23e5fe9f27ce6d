export function createCompanionFeature() {
  return {routes: []};
}
