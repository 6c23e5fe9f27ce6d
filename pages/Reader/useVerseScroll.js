import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {findVerseAtOffset} from '../../logic/reader/verseGeometry.js';
import {useBlockMeasurements} from './useBlockMeasurements.js';

const SCROLL_EVENT_INTERVAL_MS = 100;
const OFFSET_TOLERANCE = 2;

/**
 * Opens a ScrollView of `blocks` at `initialVerse`, reports the top verse as it
 * scrolls, and keeps `focusedVerse` clear of the bottom `coveredHeight` points.
 */
export function useVerseScroll({
  blocks,
  lineHeight,
  initialVerse,
  focusedVerse,
  coveredHeight,
  onTopVerseChange,
}) {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({offset: 0, height: 0});
  const initialOffsetRef = useRef(0);
  const topVerseRef = useRef(initialVerse);
  const startsAtTop = blocks[0].segments[0].verseNumber === initialVerse;
  const [isPositioned, setIsPositioned] = useState(startsAtTop);

  const {isInitialVerseMeasured, listBounds, recordMeasurement} =
    useBlockMeasurements({blocks, lineHeight, initialVerse});

  const findBounds = (verseNumber) =>
    listBounds().find((bounds) => bounds.verseNumber === verseNumber);
  // A verse's line is an estimate, so one more line stays visible above it.
  const getScrollOffset = ({top}) => Math.max(0, top - lineHeight);

  const scrollToInitialVerse = useEffectEvent(() => {
    const y = getScrollOffset(findBounds(initialVerse));
    initialOffsetRef.current = y;
    scrollViewRef.current.scrollTo({y, animated: false});
    setIsPositioned(true);
  });

  useEffect(() => {
    if (isPositioned || !isInitialVerseMeasured) {
      return undefined;
    }
    // Layout events precede mounting, and an unmounted view cannot scroll.
    const frameId = requestAnimationFrame(() => scrollToInitialVerse());
    return () => cancelAnimationFrame(frameId);
  }, [isPositioned, isInitialVerseMeasured]);

  const revealVerse = useEffectEvent((verseNumber) => {
    const bounds = findBounds(verseNumber);
    const {offset, height} = viewportRef.current;
    const visibleHeight = height - coveredHeight - lineHeight;
    if (
      bounds &&
      (bounds.top < offset || bounds.bottom > offset + visibleHeight)
    ) {
      const centeredOffset = (bounds.top + bounds.bottom - visibleHeight) / 2;
      const y = Math.max(0, Math.min(getScrollOffset(bounds), centeredOffset));
      scrollViewRef.current.scrollTo({y, animated: true});
    }
  });

  useEffect(() => {
    if (focusedVerse !== null) {
      revealVerse(focusedVerse);
    }
  }, [focusedVerse]);

  function findTopVerse({contentOffset, contentSize, layoutMeasurement}) {
    // A chapter's last verses cannot scroll to the top, yet remain the position.
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const initialOffset = Math.min(initialOffsetRef.current, maxOffset);
    const bounds = listBounds();
    if (
      bounds.length === 0 ||
      Math.abs(contentOffset.y - initialOffset) <= OFFSET_TOLERANCE
    ) {
      return initialVerse;
    }
    return findVerseAtOffset(
      bounds,
      contentOffset.y + lineHeight + OFFSET_TOLERANCE,
    );
  }

  function handleScroll({nativeEvent}) {
    // A throttled event can arrive after another chapter has replaced this one.
    if (!scrollViewRef.current) {
      return;
    }
    viewportRef.current.offset = nativeEvent.contentOffset.y;
    const topVerse = findTopVerse(nativeEvent);
    if (topVerse !== topVerseRef.current) {
      topVerseRef.current = topVerse;
      onTopVerseChange(topVerse);
    }
  }

  return {
    isPositioned,
    recordMeasurement,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: handleScroll,
      // Throttling can drop the last scroll event.
      onScrollEndDrag: handleScroll,
      onMomentumScrollEnd: handleScroll,
      onLayout({nativeEvent}) {
        viewportRef.current.height = nativeEvent.layout.height;
      },
    },
  };
}
