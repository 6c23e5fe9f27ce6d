import {useNavigation} from '@react-navigation/native';
import {formatReference} from '@threefold/rules/references.js';
import {ShortcutTile} from '../../components/learn/ShortcutTile.js';
import {Row} from '../../components/layout/Flex.js';
import {getText} from '../../logic/localization/index.js';
import {useStreakDays} from '../../logic/play/useStreakDays.js';
import {useReadingPosition} from '../../logic/reader/useReadingPosition.js';
import {LinkCard} from './LinkCard.js';

// Its own component, since the position changes as the Reader scrolls.
function ContinueReadingCard() {
  const navigation = useNavigation();
  const {position} = useReadingPosition();

  return (
    <LinkCard
      icon="menu-book"
      overline={getText(
        position ? 'learn.home.continueReading' : 'learn.home.startReading',
      )}
      title={
        position
          ? formatReference({book: position.book, chapter: position.chapter})
          : getText('learn.home.openBible')
      }
      onPress={() =>
        navigation.navigate('ReadTab', {screen: 'Reader', pop: true})
      }
      testID="home.continueReading"
    />
  );
}

export function Shortcuts() {
  const navigation = useNavigation();
  const streakDays = useStreakDays();

  return (
    <>
      <ContinueReadingCard />
      <Row isWrapping>
        <ShortcutTile
          icon="forum"
          title={getText('common.tabs.reflect')}
          subtitle={getText('learn.home.reflectHint')}
          onPress={() => navigation.navigate('NewConversation')}
          testID="home.reflect"
        />
        <ShortcutTile
          icon="local-fire-department"
          iconColor="flame"
          title={getText('play.streak.days', {count: streakDays})}
          subtitle={getText('learn.home.streakHint')}
          onPress={() => navigation.navigate('PlayTab')}
          testID="home.streak"
        />
      </Row>
    </>
  );
}
