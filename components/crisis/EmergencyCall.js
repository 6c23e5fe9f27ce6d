import {getText} from '../../logic/localization/index.js';
import {MAX_PINNED_FONT_SCALE} from '../../styles/typography.js';
import {Button} from '../buttons/Button.js';
import {Column} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

const FALLBACK_EMERGENCY_NUMBER = '112';

/** `emergencyNumber` is null where the country's number is unknown. */
export function EmergencyCall({emergencyNumber, dialer}) {
  const number = emergencyNumber ?? FALLBACK_EMERGENCY_NUMBER;

  return (
    <Column gap="xs">
      <Button
        variant="danger"
        icon="call"
        label={getText('crisis.emergencyCall', {number})}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        onPress={() => dialer.dialNumber(number)}
        testID="emergencyCall"
      />
      {!emergencyNumber && (
        <AppText variant="caption" color="muted" align="center">
          {getText('crisis.emergencyFallback', {number})}
        </AppText>
      )}
    </Column>
  );
}
