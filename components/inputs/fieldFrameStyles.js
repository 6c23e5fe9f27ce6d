import {CORNER_RADIUS} from '../../styles/metrics.js';

/** Returns the `frame` and `invalidFrame` styles that every form field has. */
export function defineFieldFrameStyles(colors) {
  return {
    frame: {
      alignItems: 'center',
      backgroundColor: colors.card,
      borderColor: colors.line,
      borderRadius: CORNER_RADIUS,
      borderWidth: 1,
      flexDirection: 'row',
    },
    invalidFrame: {borderColor: colors.error},
  };
}
