import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {AppText} from '../text/AppText.js';

/** Shows and announces a field's `error`, or else shows its `hint`. `testID` is the field's. */
export function FieldMessage({error, hint, testID}) {
  useAnnouncement(error);

  if (error) {
    return (
      <AppText
        variant="caption"
        color="error"
        role="alert"
        testID={`${testID}.error`}>
        {error}
      </AppText>
    );
  }
  return hint ? (
    <AppText variant="caption" color="muted">
      {hint}
    </AppText>
  ) : null;
}
