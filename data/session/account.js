import {loadEnrollmentStore} from '../learn/enrollmentStore.js';
import {loadOutbox} from '../outbox/outbox.js';
import {openQueryCache} from '../queryCache.js';
import {loadAnnotationStore} from '../reader/annotationStore.js';
import {createDownloads} from '../reader/downloads.js';

/** Opens everything on the device that belongs to one signed-in member. */
export async function openAccount({userId, api, store, serverClock, services}) {
  const cache = store.openAccountCache(userId);
  const localData = store.openAccountData(userId);
  const [outbox, queryCache] = await Promise.all([
    loadOutbox({namespace: localData, api}),
    openQueryCache({public: store.publicCache, private: cache}),
  ]);
  const core = {
    userId,
    api,
    cache,
    localData,
    outbox,
    queryClient: queryCache.queryClient,
    serverClock,
    services,
    store,
  };
  const [annotations, enrollments] = await Promise.all([
    loadAnnotationStore(core),
    loadEnrollmentStore(core),
  ]);
  const downloads = createDownloads(core);
  outbox.start();

  return {
    ...core,
    annotations,
    downloads,
    enrollments,
    close() {
      outbox.stop();
      downloads.close();
      queryCache.close();
    },
  };
}
