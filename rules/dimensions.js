export const DIMENSIONS = ['god', 'self', 'others'];
