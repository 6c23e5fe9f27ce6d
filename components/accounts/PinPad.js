import {useState} from 'react';
import {View} from 'react-native';
import {PIN_LENGTH} from '../../logic/accounts/appLock.js';
import {useToast} from '../../logic/app/toasts.js';
import {useAnnouncement} from '../../logic/app/useAnnouncement.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles} from '../../styles/theme.js';
import {FONTS, TYPE_SCALE} from '../../styles/typography.js';
import {IconButton} from '../buttons/IconButton.js';
import {Touchable} from '../buttons/Touchable.js';
import {Column, Row} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';

const DIGITS = [...'1234567890'];
const KEY_SIZE = 68;
const DOT_SIZE = 14;

function PinDots({enteredCount}) {
  const styles = useStyles();

  return (
    <Row
      accessible
      role="img"
      gap="lg"
      aria-label={getText('accounts.pin.progress', {
        entered: enteredCount,
        length: PIN_LENGTH,
      })}>
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < enteredCount && styles.filledDot]}
        />
      ))}
    </Row>
  );
}

/** A keypad that calls `onComplete(pin)` on the last digit, and then clears itself. */
export function PinPad({title, error, onComplete, testID}) {
  const styles = useStyles();
  const {showError} = useToast();
  const [digits, setDigits] = useState('');

  useAnnouncement(error);

  async function appendDigit(digit) {
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      await onComplete(pin).catch(showError);
      setDigits('');
    }
  }

  return (
    <Column style={styles.pad} testID={testID}>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <PinDots enteredCount={digits.length} />
      <AppText
        variant="caption"
        color="error"
        align="center"
        style={styles.error}
        testID={`${testID}.error`}>
        {error}
      </AppText>
      <View style={styles.keys}>
        {DIGITS.map((digit) => (
          <Touchable
            key={digit}
            onPress={() => appendDigit(digit)}
            style={[styles.key, styles.digitKey]}
            testID={`${testID}.${digit}`}>
            <AppText
              variant="display"
              isHeading={false}
              maxFontSizeMultiplier={1.5}
              style={styles.digit}>
              {digit}
            </AppText>
          </Touchable>
        ))}
        <IconButton
          icon="backspace"
          color="muted"
          label={getText('accounts.pin.deleteDigit')}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        />
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: {alignItems: 'center'},
  dot: {
    borderColor: colors.teal,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    height: DOT_SIZE,
    width: DOT_SIZE,
  },
  filledDot: {backgroundColor: colors.teal},
  // Reserves the line, so that the keys don't move when an error appears.
  error: {minHeight: TYPE_SCALE.caption.lineHeight},
  keys: {
    columnGap: SPACING.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: SPACING.md,
    // The extra point absorbs pixel rounding, which would wrap the third key.
    width: 3 * KEY_SIZE + 2 * SPACING.xl + 1,
  },
  key: {
    alignItems: 'center',
    borderRadius: KEY_SIZE / 2,
    height: KEY_SIZE,
    justifyContent: 'center',
    width: KEY_SIZE,
  },
  digitKey: {
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderWidth: 1,
  },
  digit: {fontFamily: FONTS.sans.regular},
}));
