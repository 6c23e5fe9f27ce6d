import {formatGameTitle} from '../../logic/play/gameText.js';
import {Page} from '../layout/Page.js';

/** A page titled with the category and mode of `game`. */
export function GamePage({game, ...pageProps}) {
  return <Page title={formatGameTitle(game)} leading="close" {...pageProps} />;
}
