import {TOPIC_TYPES} from '@threefold/rules/companion/schemas.js';
import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {Button} from '../../components/buttons/Button.js';
import {DIMENSION_ICONS} from '../../components/graphics/DimensionBadge.js';
import {ChipGroup} from '../../components/inputs/ChipGroup.js';
import {RadioRow} from '../../components/inputs/RadioRow.js';
import {ListGroup} from '../../components/layout/ListGroup.js';
import {Page} from '../../components/layout/Page.js';
import {Section} from '../../components/layout/Section.js';
import {LessonPickerSheet} from '../../components/learn/LessonPickerSheet.js';
import {PassagePickerSheet} from '../../components/reader/PassagePickerSheet.js';
import {TOPIC_ICONS} from '../../logic/companion/topicIcons.js';
import {getText} from '../../logic/localization/index.js';
import {useNewConversation} from './useNewConversation.js';

function TopicOption({topicType, topic, onPress}) {
  const isSelected = topic.topicType === topicType;

  return (
    <RadioRow
      icon={TOPIC_ICONS[topicType]}
      isSelected={isSelected}
      title={getText(`companion.topics.${topicType}.title`)}
      subtitle={
        (isSelected && topic.title) ||
        getText(`companion.topics.${topicType}.hint`)
      }
      onPress={onPress}
      testID={`newConversation.topic.${topicType}`}
    />
  );
}

export function NewConversation() {
  const page = useNewConversation();

  return (
    <Page
      title={getText('companion.newConversation')}
      leading="close"
      footer={
        <Button
          label={getText('companion.start.begin')}
          onPress={page.openChat}
          testID="newConversation.begin"
        />
      }
      testID="newConversation">
      <Section title={getText('companion.start.topic')}>
        <ListGroup
          role="radiogroup"
          aria-label={getText('companion.start.topic')}>
          {TOPIC_TYPES.map((topicType) => (
            <TopicOption
              key={topicType}
              topicType={topicType}
              topic={page.topic}
              onPress={() => page.selectTopicType(topicType)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={getText('companion.start.dimension')}>
        <ChipGroup
          isSegmented
          label={getText('companion.start.dimension')}
          isLabelVisible={false}
          options={DIMENSIONS.map((value) => ({
            value,
            label: getText(`common.dimensions.${value}`),
            icon: DIMENSION_ICONS[value],
          }))}
          value={page.dimension}
          onChange={page.setDimension}
          testID="newConversation.dimension"
        />
      </Section>
      {page.pickerType === 'lesson' && (
        <LessonPickerSheet
          onSelect={page.selectLesson}
          onClose={page.closePicker}
        />
      )}
      {page.pickerType === 'passage' && (
        <PassagePickerSheet
          onSelect={page.selectPassage}
          onClose={page.closePicker}
        />
      )}
    </Page>
  );
}
