// iOS ignores a modal that is presented while a sibling is still dismissing.
const DISMISS_DELAY_MS = 80;

/**
 * Presents sibling overlays one at a time. An overlay is
 * `{isUrgent, present(), close()}`. Opening one closes the others, except that
 * an urgent overlay stays and the new overlay waits for it.
 */
export function createOverlayGroup() {
  let openOverlays = [];
  let presentedOverlay = null;

  function presentNextOverlay() {
    presentedOverlay =
      openOverlays.find((overlay) => overlay.isUrgent) ?? openOverlays.at(-1);
    presentedOverlay?.present();
  }

  function closeOverlays() {
    openOverlays
      .filter((overlay) => !overlay.isUrgent)
      .forEach((overlay) => overlay.close());
  }

  return {
    closeOverlays,
    addOverlay(overlay) {
      closeOverlays();
      openOverlays.push(overlay);
      if (!presentedOverlay) {
        presentNextOverlay();
      }
    },
    removeOverlay(overlay) {
      openOverlays = openOverlays.filter((other) => other !== overlay);
      if (presentedOverlay === overlay) {
        setTimeout(presentNextOverlay, DISMISS_DELAY_MS);
      }
    },
  };
}
