import {useCallback, useRef, useState} from 'react';
import {
  containsVerseNumber,
  isMeasured,
  listVerseBounds,
} from '../../logic/reader/verseGeometry.js';

function createMeasurement({headings}) {
  return headings.length > 0 ? {} : {headingHeight: 0};
}

/** Collects the heights of `blocks`, without a render for each one. */
export function useBlockMeasurements({blocks, lineHeight, initialVerse}) {
  const measurementsRef = useRef(blocks.map(createMeasurement));
  const initialIndex = blocks.findIndex((block) =>
    containsVerseNumber(block, initialVerse),
  );
  const [isInitialVerseMeasured, setIsInitialVerseMeasured] = useState(false);

  const recordMeasurement = useCallback(
    (index, name, {nativeEvent: {layout}}) => {
      // Hiding a screen collapses its blocks; their last heights still apply.
      if (layout.height === 0) {
        return;
      }
      const measurements = measurementsRef.current;
      measurements[index][name] = layout.height;
      if (
        index <= initialIndex &&
        measurements.slice(0, initialIndex + 1).every(isMeasured)
      ) {
        setIsInitialVerseMeasured(true);
      }
    },
    [initialIndex],
  );

  return {
    isInitialVerseMeasured,
    recordMeasurement,
    listBounds: () =>
      listVerseBounds(blocks, measurementsRef.current, lineHeight),
  };
}
