import {DIMENSIONS} from '@threefold/rules/dimensions.js';
import {
  ENROLLMENT_STATUSES,
  PACES,
  PRACTICE_OUTCOMES,
} from '@threefold/rules/plans/enrollmentSchemas.js';
import {PLAN_STATUSES} from '@threefold/rules/plans/planSchemas.js';
import {SEASONS} from '@threefold/rules/plans/seasons.js';
import {z} from 'zod';

export const planSchema = z.object({
  id: z.uuid(),
  key: z.string().nullable(),
  title: z.string(),
  subtitle: z.string(),
  season: z.enum(SEASONS),
  dimension: z.enum(DIMENSIONS),
  days: z.int(),
  description: z.string(),
  status: z.enum(PLAN_STATUSES),
  version: z.int(),
});

export const lessonSchema = z.object({
  id: z.uuid(),
  planId: z.uuid(),
  dayIndex: z.int(),
  title: z.string(),
  bodyMarkdown: z.string(),
  passages: z.array(z.string()),
  question: z.string(),
  practice: z.string(),
  prayer: z.string(),
});

export const enrollmentSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  planId: z.uuid(),
  pace: z.enum(PACES),
  status: z.enum(ENROLLMENT_STATUSES),
  startedAt: z.iso.datetime(),
  statusChangedAt: z.iso.datetime().nullable(),
  paceChangedAt: z.iso.datetime().nullable(),
  currentDay: z.int(),
  completedLessonIds: z.array(z.uuid()),
  completions: z.array(
    z.object({
      lessonId: z.uuid(),
      completedAt: z.iso.datetime(),
      timeZone: z.string(),
    }),
  ),
  undoneAtByLessonId: z.record(z.string(), z.iso.datetime()),
  plan: planSchema,
  lessons: z.array(lessonSchema.pick({id: true, dayIndex: true, title: true})),
});

export const journalEntrySchema = z.object({
  enrollmentId: z.uuid(),
  lessonId: z.uuid(),
  dayIndex: z.int(),
  lessonTitle: z.string(),
  question: z.string(),
  practice: z.string(),
  answer: z.string(),
  practiceOutcome: z.enum(PRACTICE_OUTCOMES).nullable(),
  writtenAt: z.iso.datetime(),
  changeNumber: z.int(),
  recentEditIds: z.array(z.uuid()),
});
