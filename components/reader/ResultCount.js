import {getText} from '../../logic/localization/index.js';
import {AppText} from '../text/AppText.js';

/** The length of a filtered list. `textKey` names a plural with `%{total}`. */
export function ResultCount({count, textKey, testID}) {
  if (count === 0) {
    return null;
  }

  return (
    <AppText
      variant="overline"
      color="muted"
      aria-live="polite"
      testID={testID}>
      {getText(textKey, {count, total: count.toLocaleString('en')})}
    </AppText>
  );
}
