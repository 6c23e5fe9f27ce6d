/**
 * react-native-web renders every Modal as an ARIA dialog, which needs a name,
 * and the sheet library passes none. This names it after its first heading.
 */
export function labelDialogs() {
  new MutationObserver((mutations) => {
    for (const {target} of mutations) {
      if (target.matches('[role="dialog"]:not([aria-label])')) {
        const heading = target.querySelector('[role="heading"]');
        target.setAttribute('aria-label', heading?.textContent ?? 'Sheet');
      }
    }
  }).observe(document.body, {subtree: true, attributeFilter: ['role']});
}
