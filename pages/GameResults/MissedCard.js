import {StyleSheet} from 'react-native';
import {ReferenceChip} from '../../components/buttons/ReferenceChip.js';
import {Card} from '../../components/layout/Card.js';
import {Row} from '../../components/layout/Flex.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';
import {FONTS} from '../../styles/typography.js';

export function MissedCard({question}) {
  const {statement, isTrue, explanation, reference} = question;

  return (
    <Card testID="gameResults.missedCard">
      <AppText style={styles.statement}>{statement}</AppText>
      <AppText color="muted">
        <AppText variant="strong" color={isTrue ? 'teal' : 'flame'}>
          {getText(`play.answers.${isTrue}`)}.
        </AppText>{' '}
        {explanation}
      </AppText>
      <Row>
        <ReferenceChip reference={reference} testID="gameResults.reference" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  statement: {fontFamily: FONTS.serif.bold, lineHeight: 25},
});
