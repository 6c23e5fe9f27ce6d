export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const CORNER_RADIUS = 10;
export const PILL_RADIUS = 24;
export const MIN_TARGET_SIZE = 44;
const MAX_CONTENT_WIDTH = 680;

/** Keeps lines at a readable length on tablets. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  maxWidth: MAX_CONTENT_WIDTH,
  width: '100%',
};

/** The `contentContainerStyle` of a page's scroll view or list. */
export const PAGE_CONTENT = {
  ...CONTENT_COLUMN,
  flexGrow: 1,
  gap: SPACING.md,
  padding: SPACING.lg,
};
