import {Chip} from '../../components/buttons/Chip.js';
import {DIMENSION_ICONS} from '../../components/graphics/DimensionBadge.js';
import {EmptyState} from '../../components/states/EmptyState.js';
import {getText} from '../../logic/localization/index.js';

/** `onChoose` is null once the member has typed, so no text is overwritten. */
export function Starters({conversation: {topicType, dimension}, onChoose}) {
  const group = topicType === 'free' ? dimension : topicType;
  const starters = ['first', 'second'].map((key) =>
    getText(`companion.chat.starters.${group}.${key}`),
  );

  return (
    <EmptyState
      icon={DIMENSION_ICONS[dimension]}
      title={getText(`companion.chat.emptyTitles.${topicType}`)}
      message={onChoose && getText('companion.chat.emptyMessage')}
      testID="chat.empty">
      {onChoose &&
        starters.map((text) => (
          <Chip
            key={text}
            label={text}
            onPress={() => onChoose(text)}
            testID="chat.starter"
          />
        ))}
    </EmptyState>
  );
}
