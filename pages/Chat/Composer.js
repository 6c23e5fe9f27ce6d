import {
  MESSAGE_MAX_LENGTH,
  messageTextSchema,
} from '@threefold/rules/companion/schemas.js';
import {useTransition} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton.js';
import {TextField} from '../../components/inputs/TextField.js';
import {Row} from '../../components/layout/Flex.js';
import {getText} from '../../logic/localization/index.js';
import {CONTENT_COLUMN, SPACING} from '../../styles/metrics.js';

export function Composer({text, onChangeText, onSend}) {
  const [isSaving, startSaving] = useTransition();
  const isBlank = text.trim() === '';
  const {error} = messageTextSchema.safeParse(text);

  return (
    <Row style={styles.composer}>
      <TextField
        multiline
        numberOfLines={text === '' ? 1 : undefined}
        label={getText('companion.chat.inputLabel')}
        isLabelVisible={false}
        placeholder={getText('companion.chat.placeholder')}
        value={text}
        onChangeText={onChangeText}
        characterLimit={MESSAGE_MAX_LENGTH}
        error={isBlank ? undefined : error?.issues[0].message}
        style={styles.field}
        inputStyle={styles.input}
        testID="chat.input"
      />
      <IconButton
        icon="send"
        variant="filled"
        label={getText('companion.chat.send')}
        disabled={isBlank || isSaving}
        onPress={() => startSaving(() => onSend(text.trim()))}
        style={styles.send}
        testID="chat.send"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  composer: {
    ...CONTENT_COLUMN,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  field: {flex: 1},
  input: {maxHeight: 132, minHeight: 48},
  send: {marginBottom: 3},
});
