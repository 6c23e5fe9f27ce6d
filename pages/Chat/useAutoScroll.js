import {useEffect, useRef} from 'react';

const END_THRESHOLD = 80;

/**
 * Returns ScrollView props that keep the newest message in view, also when the
 * keyboard opens, unless the member has scrolled up since `lastMessageId` changed.
 */
export function useAutoScroll(lastMessageId) {
  const scrollViewRef = useRef(null);
  const isAtEndRef = useRef(true);

  useEffect(() => {
    isAtEndRef.current = true;
    scrollViewRef.current.scrollToEnd({animated: false});
  }, [lastMessageId]);

  function maintainScrollPosition() {
    if (isAtEndRef.current) {
      scrollViewRef.current?.scrollToEnd({animated: false});
    }
  }

  return {
    ref: scrollViewRef,
    onLayout: maintainScrollPosition,
    onContentSizeChange: maintainScrollPosition,
    scrollEventThrottle: 100,
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      isAtEndRef.current =
        contentSize.height - contentOffset.y - layoutMeasurement.height <
        END_THRESHOLD;
    },
  };
}
