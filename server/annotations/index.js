export function createAnnotationsFeature() {
  return {routes: []};
}
