import {HIGHLIGHT_COLOURS} from '@threefold/rules/annotations/schemas.js';
import {IconButton} from '../../components/buttons/IconButton.js';
import {Row} from '../../components/layout/Flex.js';
import {ColourSwatch} from '../../components/reader/ColourSwatch.js';
import {getText} from '../../logic/localization/index.js';
import {useAnnotation} from '../../logic/reader/useAnnotations.js';

/** Calls `onChange` with the chosen colour, or with null to remove it. */
export function HighlightPicker({location, onChange}) {
  const selectedColour = useAnnotation('highlight', location)?.colour;

  return (
    <Row
      isWrapping
      gap="sm"
      role="group"
      aria-label={getText('reader.actions.highlight')}>
      {HIGHLIGHT_COLOURS.map((colour) => (
        <ColourSwatch
          key={colour}
          colour={colour}
          isSelected={colour === selectedColour}
          onPress={() => onChange(colour === selectedColour ? null : colour)}
          testID={`verseActions.${colour}`}
        />
      ))}
      <IconButton
        variant="outlined"
        icon="format-color-reset"
        label={getText('reader.actions.removeHighlight')}
        disabled={!selectedColour}
        onPress={() => onChange(null)}
        testID="verseActions.removeHighlight"
      />
    </Row>
  );
}
