import {z} from 'zod';
import {idSchema, timestampSchema, timeZoneSchema} from '../schemas.js';

export const PACES = ['daily', 'self'];
export const ENROLLMENT_STATUSES = ['active', 'paused', 'completed', 'left'];
export const PRACTICE_OUTCOMES = ['good', 'hard', 'skipped'];
export const ANSWER_MAX_LENGTH = 5000;
export const MAX_ENROLLMENTS_PER_MEMBER = 1000;

const paceSchema = z.enum(PACES, 'Choose daily or self-paced.');

export const answerSchema = z
  .string('Write your answer as text.')
  .max(ANSWER_MAX_LENGTH, 'An answer can be up to 5,000 characters long.')
  .trim();

export const startEnrollmentSchema = z.object({
  id: idSchema.optional(),
  planId: idSchema,
  pace: paceSchema,
});

export const completionSchema = z.object({
  lessonId: idSchema,
  completedAt: timestampSchema,
  timeZone: timeZoneSchema,
  planVersion: z.int('Give the version of the plan.').min(1).optional(),
});

export const statusChangeSchema = z.object({
  changedAt: timestampSchema.optional(),
});
export const paceChangeSchema = statusChangeSchema.extend({pace: paceSchema});
export const undoSchema = statusChangeSchema.extend({lessonId: idSchema});

export const journalEditSchema = z
  .object({
    editId: idSchema,
    updatedAt: timestampSchema,
    answer: answerSchema.optional(),
    previousAnswer: answerSchema.default(''),
    practiceOutcome: z
      .enum(PRACTICE_OUTCOMES, 'Choose how the practice went.')
      .optional(),
  })
  .refine(
    (edit) => edit.answer !== undefined || edit.practiceOutcome !== undefined,
    'Give an answer, or say how the practice went.',
  );
