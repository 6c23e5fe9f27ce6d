export function createPlansFeature() {
  return {routes: []};
}
