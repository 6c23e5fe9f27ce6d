/** A problem in the operator's arguments or files. Its message is printed as it is. */
export class ImportError extends Error {
  name = 'ImportError';
}
