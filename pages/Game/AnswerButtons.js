import {StyleSheet} from 'react-native';
import {Button} from '../../components/buttons/Button.js';
import {Row} from '../../components/layout/Flex.js';
import {getText} from '../../logic/localization/index.js';
import {SPACING} from '../../styles/metrics.js';

export function AnswerButtons({disabled, onAnswer}) {
  return (
    <Row>
      <Button
        variant="secondary"
        icon="west"
        label={getText('play.answers.false')}
        disabled={disabled}
        onPress={() => onAnswer(false)}
        style={styles.button}
        testID="game.false"
      />
      <Button
        icon="east"
        label={getText('play.answers.true')}
        disabled={disabled}
        onPress={() => onAnswer(true)}
        style={[styles.button, styles.trailingIcon]}
        testID="game.true"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, paddingHorizontal: SPACING.sm},
  trailingIcon: {flexDirection: 'row-reverse'},
});
