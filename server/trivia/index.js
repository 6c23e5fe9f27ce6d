export function createTriviaFeature() {
  return {routes: []};
}
