import {StyleSheet} from 'react-native';
import {ReadingText} from '../../components/text/ReadingText.js';
import {SPACING} from '../../styles/metrics.js';

const TEXT_PROPS_BY_KIND = {
  section: {face: 'bold'},
  title: {face: 'italic', color: 'muted', align: 'center'},
  letter: {face: 'bold', color: 'teal', align: 'center'},
  speaker: {face: 'italic', color: 'muted'},
};

export function BlockHeading({heading}) {
  return (
    <ReadingText
      isHeading
      style={styles.heading}
      {...TEXT_PROPS_BY_KIND[heading.kind]}>
      {heading.text}
    </ReadingText>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: SPACING.sm}});
