import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText} from '../text/AppText.js';
import {Column, Row} from './Flex.js';

const MIN_DESCRIPTION_WIDTH = 120;

/** A title with buttons (`children`) that wrap below it when space is short. */
export function ActionRow({leading, title, subtitle, children}) {
  const flexBasis = MIN_DESCRIPTION_WIDTH * useWindowDimensions().fontScale;

  return (
    <Row isWrapping gap="sm" justify="flex-end">
      <Row style={[styles.description, {flexBasis}]}>
        {leading}
        <Column gap="none" isFlexible>
          <AppText variant="strong">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          )}
        </Column>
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
