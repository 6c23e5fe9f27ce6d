export function createScriptureFeature() {
  return {routes: []};
}
