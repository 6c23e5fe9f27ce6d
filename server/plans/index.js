import {idSchema} from '@threefold/rules/schemas.js';
import {findLesson} from './catalogue.js';
import {createCatalogueRoutes} from './catalogueRoutes.js';
import {loadPlans, readShippedPlans} from './content.js';
import {listEnrollments} from './enrollmentRecords.js';
import {createEnrollmentRoutes} from './enrollmentRoutes.js';
import {listJournalEntries} from './journal.js';
import {createJournalRoutes} from './journalRoutes.js';
import {createLessonEditing} from './lessonEditing.js';
import {createPlanEditing} from './planEditing.js';

export function createPlansFeature(context) {
  const {db} = context;

  return {
    ...createPlanEditing(context),
    ...createLessonEditing(context),
    routes: [
      ...createCatalogueRoutes(context),
      ...createEnrollmentRoutes(context),
      ...createJournalRoutes(context),
    ],
    loadContent: async () => loadPlans(db, await readShippedPlans()),
    findLesson: async (lessonId) =>
      idSchema.safeParse(lessonId).success ? findLesson(db, lessonId) : null,
    exportMemberData: async (userId) => ({
      enrollments: await listEnrollments(db, userId),
      journal: await listJournalEntries(db, userId),
    }),
  };
}
