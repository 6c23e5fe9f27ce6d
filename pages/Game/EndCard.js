import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/graphics/IconTile.js';
import {Card} from '../../components/layout/Card.js';
import {ScaleIn} from '../../components/play/ScaleIn.js';
import {AppText} from '../../components/text/AppText.js';
import {getText} from '../../logic/localization/index.js';

const ENDING_ICONS = {completed: 'flag', missed: 'bolt', timeout: 'timer'};

export function EndCard({game, score}) {
  return (
    <Card style={styles.card} testID="game.end">
      <ScaleIn>
        <IconTile icon={ENDING_ICONS[game.endReason]} size={72} />
      </ScaleIn>
      <AppText variant="display" align="center">
        {getText(`play.game.endings.${game.endReason}`)}
      </AppText>
      <AppText color="muted" align="center">
        {getText('play.game.correctCount', {
          correctCount: score.correctCount,
          count: game.answers.length,
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', flexGrow: 1, justifyContent: 'center'},
});
