import {AppText} from '../text/AppText.js';
import {Column} from './Flex.js';

/** The text of a row or card, which fills the width that its siblings leave. */
export function RowText({overline, title, titleColor = 'text', subtitle}) {
  return (
    <Column gap="none" isFlexible>
      {Boolean(overline) && (
        <AppText variant="overline" color="muted">
          {overline}
        </AppText>
      )}
      <AppText variant="strong" color={titleColor}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
