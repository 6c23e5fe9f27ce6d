import {useEffect, useState} from 'react';
import {openDataLayer} from '../../data/dataLayer.js';

export function useDataLayerLoader({apiUrl, services}) {
  const [result, setResult] = useState({dataLayer: null, error: null});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openDataLayer({apiUrl, services}).then(
      (dataLayer) => ({dataLayer, error: null}),
      (error) => ({dataLayer: null, error}),
    );
    opening.then(setResult);
    return () => {
      opening.then(({dataLayer}) => dataLayer?.close());
    };
  }, [apiUrl, services, attemptCount]);

  return {...result, retryLoad: () => setAttemptCount(attemptCount + 1)};
}
