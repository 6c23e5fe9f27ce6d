import {StyleSheet} from 'react-native';
import {ReadingText} from '../text/ReadingText.js';

/** Scripture in a list or card: the reading font at a fixed, compact size. */
export function VerseExcerpt({style, ...textProps}) {
  return <ReadingText style={[styles.excerpt, style]} {...textProps} />;
}

const styles = StyleSheet.create({excerpt: {fontSize: 16, lineHeight: 25}});
