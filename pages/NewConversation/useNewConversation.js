import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

const FREE_TOPIC = {topicType: 'free', topicRef: null};

export function useNewConversation() {
  const navigation = useNavigation();
  const [topic, setTopic] = useState(FREE_TOPIC);
  const [dimension, setDimension] = useState('others');
  const [pickerType, setPickerType] = useState(null);
  const closePicker = () => setPickerType(null);

  return {
    topic,
    dimension,
    pickerType,
    setDimension,
    closePicker,
    selectTopicType(topicType) {
      if (topicType === 'free') {
        setTopic(FREE_TOPIC);
      } else {
        setPickerType(topicType);
      }
    },
    selectLesson(lesson) {
      setTopic({topicType: 'lesson', topicRef: lesson.id, title: lesson.title});
      setDimension(lesson.dimension);
      closePicker();
    },
    selectPassage(reference) {
      setTopic({topicType: 'passage', topicRef: reference, title: reference});
      closePicker();
    },
    openChat: () => navigation.replace('Chat', {...topic, dimension}),
  };
}
