import {enableFileSizeCheck, enableTodayButton} from './fields.js';
import {enableFormattingToolbar} from './formattingToolbar.js';
import {
  preventRepeatedSubmission,
  requireConfirmation,
  warnOfUnsavedText,
} from './formGuards.js';
import {enableLivePreview} from './livePreview.js';

const ENHANCERS_BY_SELECTOR = {
  '[data-confirmation]': requireConfirmation,
  'form[method="post"]': preventRepeatedSubmission,
  '[data-unsaved]': warnOfUnsavedText,
  '[data-preview-url]': enableLivePreview,
  '[data-toolbar-for]': enableFormattingToolbar,
  '[data-set-today]': enableTodayButton,
  '[data-max-bytes]': enableFileSizeCheck,
};

for (const [selector, enhance] of Object.entries(ENHANCERS_BY_SELECTOR)) {
  document.querySelectorAll(selector).forEach((element) => enhance(element));
}
