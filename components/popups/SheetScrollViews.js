import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyFlatList, LegacyScrollView} from 'react-native-gesture-handler';

// On a phone, a sheet's pan gesture cancels scrolling unless the scroll view
// lists it in `simultaneousHandlers`. In Gesture Handler 3 only the legacy views
// read that prop, so the sheet library's own ScrollView and FlatList do not work.

export function SheetScrollView(props) {
  const scrollHandlers = useScrollHandlers();
  return <LegacyScrollView bounces={false} {...props} {...scrollHandlers} />;
}

export function SheetFlatList(props) {
  const scrollHandlers = useScrollHandlers();
  return <LegacyFlatList bounces={false} {...props} {...scrollHandlers} />;
}
