import {useNavigation} from '@react-navigation/native';
import {CATEGORIES} from '@threefold/rules/trivia/questions.js';
import {Button} from '../../components/buttons/Button.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {Page} from '../../components/layout/Page.js';
import {Section} from '../../components/layout/Section.js';
import {StreakCard} from '../../components/play/StreakCard.js';
import {Notice} from '../../components/states/Notice.js';
import {QueryState} from '../../components/states/QueryState.js';
import {SyncStatus} from '../../components/states/SyncStatus.js';
import {useIsOnline} from '../../logic/app/connectivity.js';
import {getText} from '../../logic/localization/index.js';
import {usePlayerStats} from '../../logic/play/usePlayerStats.js';
import {BestsTable} from './BestsTable.js';
import {ModePicker} from './ModePicker.js';
import {useGameSelection} from './useGameSelection.js';

const CATEGORY_ICONS = {
  'old-testament': 'history-edu',
  'new-testament': 'auto-stories',
  people: 'people',
  places: 'place',
  quotes: 'format-quote',
};

export function PlayHome() {
  const navigation = useNavigation();
  const statsQuery = usePlayerStats();
  const isOnline = useIsOnline();
  const {selection, updateSelection} = useGameSelection();
  const categoryOptions = CATEGORIES.map((category) => ({
    value: category,
    label: getText(`play.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));

  const footer = statsQuery.data && (
    <>
      {!isOnline && (
        <Notice icon="cloud-off" message={getText('play.home.offline')} />
      )}
      <Button
        icon="play-arrow"
        label={getText('play.home.start')}
        onPress={() => navigation.navigate('Game', selection)}
        testID="playHome.start"
      />
    </>
  );

  return (
    <Page
      title={getText('common.tabs.play')}
      leading="home"
      banner={<SyncStatus />}
      footer={footer}
      testID="playHome">
      <QueryState query={statsQuery}>
        {(stats) => (
          <>
            <StreakCard stats={stats} testID="playHome" />
            <Section title={getText('play.home.category')}>
              <ChipGroup
                label={getText('play.home.category')}
                isLabelVisible={false}
                options={categoryOptions}
                value={selection.category}
                onChange={(category) => updateSelection({category})}
                testID="playHome.category"
              />
            </Section>
            <Section title={getText('play.home.mode')}>
              <ModePicker
                selection={selection}
                stats={stats}
                onChange={(mode) => updateSelection({mode})}
              />
            </Section>
            <Section title={getText('play.home.bests')}>
              <BestsTable stats={stats} />
            </Section>
          </>
        )}
      </QueryState>
    </Page>
  );
}
