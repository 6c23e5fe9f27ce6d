import {StyleSheet} from 'react-native';
import {formatGameTitle} from '../../logic/play/gameText.js';
import {SPACING} from '../../styles/metrics.js';
import {Page} from '../layout/Page.js';
import {AppText} from '../text/AppText.js';

/** A page titled with the category and mode of `game`, on two lines if needed. */
export function GamePage({game, testID, ...pageProps}) {
  const title = formatGameTitle(game);
  const titleContent = (
    <AppText
      variant="title"
      aria-level={1}
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.title}
      testID={`${testID}.title`}>
      {title}
    </AppText>
  );

  return (
    <Page
      title={title}
      titleContent={titleContent}
      leading="close"
      testID={testID}
      {...pageProps}
    />
  );
}

const styles = StyleSheet.create({
  title: {lineHeight: 25, paddingVertical: SPACING.xs},
});
