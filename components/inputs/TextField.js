import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';
import {createThemedStyles, useTheme} from '../../styles/theme.js';
import {TYPE_SCALE} from '../../styles/typography.js';
import {IconButton} from '../buttons/IconButton.js';
import {Column} from '../layout/Flex.js';
import {AppText} from '../text/AppText.js';
import {defineFieldFrameStyles} from './fieldFrameStyles.js';
import {FieldMessage} from './FieldMessage.js';

const COUNTER_THRESHOLD = 0.8;

function CharacterCounter({length, limit}) {
  if (length < limit * COUNTER_THRESHOLD) {
    return null;
  }
  return (
    <AppText
      variant="small"
      align="right"
      color={length > limit ? 'error' : 'muted'}>
      {getText('common.characterCount', {length, limit})}
    </AppText>
  );
}

/**
 * `characterLimit` shows a counter near the limit. Unlike `maxLength`, it never
 * truncates pasted text.
 */
export function TextField({
  label,
  isLabelVisible = true,
  hint,
  error,
  characterLimit,
  isPassword = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  inputStyle,
  testID,
  ...inputProps
}) {
  const styles = useStyles();
  const {name: themeName, colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Column gap="xs" style={style}>
      {isLabelVisible && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error && styles.invalidFrame,
          error && isFocused && styles.focusedInvalidFrame,
        ]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={themeName}
          placeholderTextColor={colors.muted}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && {autoCapitalize: 'none', autoCorrect: false})}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            inputStyle,
          ]}
          testID={testID}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={getText(
              isRevealed ? 'common.hidePassword' : 'common.showPassword',
            )}
            color="muted"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} testID={testID} />
      {characterLimit && (
        <CharacterCounter
          length={inputProps.value.length}
          limit={characterLimit}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ...defineFieldFrameStyles(colors),
  focusedFrame: {
    borderColor: colors.teal,
    boxShadow: `0 0 0 1px ${colors.teal}`,
  },
  focusedInvalidFrame: {boxShadow: `0 0 0 1px ${colors.error}`},
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: TYPE_SCALE.body.fontFamily,
    fontSize: TYPE_SCALE.body.fontSize,
    minHeight: 48,
    minWidth: 0,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: SPACING.md,
  },
  multilineInput: {minHeight: 96, textAlignVertical: 'top'},
}));
