import {StyleSheet, useWindowDimensions} from 'react-native';
import {Row} from './Flex.js';
import {RowText} from './RowText.js';

const MIN_DESCRIPTION_WIDTH = 120;

/** A title with buttons (`children`) that wrap below it when space is short. */
export function ActionRow({leading, title, subtitle, children}) {
  const flexBasis = MIN_DESCRIPTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row isWrapping gap="sm" justify="flex-end">
      <Row style={[styles.description, {flexBasis}]}>
        {leading}
        <RowText title={title} subtitle={subtitle} />
      </Row>
      <Row isWrapping gap="sm" justify="flex-end" style={styles.actions}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  description: {flexGrow: 1, flexShrink: 1},
  actions: {maxWidth: '100%'},
});
