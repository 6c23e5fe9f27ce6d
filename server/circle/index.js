export function createCircleFeature() {
  return {routes: []};
}
