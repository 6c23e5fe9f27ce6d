import {StyleSheet} from 'react-native';
import {AppText} from '../text/AppText.js';
import {Column, Row} from './Flex.js';

/** A title with buttons (`children`) that wrap below it when space is short. */
export function ActionRow({leading, title, subtitle, children}) {
  return (
    <Row isWrapping gap="sm" justify="flex-end">
      <Row style={styles.description}>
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
  description: {flexBasis: 140, flexGrow: 1},
  actions: {maxWidth: '100%'},
});
