import {useCircleQuery} from './useCircle.js';

export function useIncomingRequestCount() {
  const {data} = useCircleQuery({select: (circle) => circle.incoming.length});
  return data ?? 0;
}
