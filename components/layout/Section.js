import {StyleSheet} from 'react-native';
import {SPACING} from '../../styles/metrics.js';
import {AppText} from '../text/AppText.js';
import {Column} from './Flex.js';

export function Section({title, children, testID}) {
  return (
    <Column gap="sm" style={styles.section} testID={testID}>
      <AppText variant="overline" color="muted" isHeading>
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({section: {marginTop: SPACING.sm}});
