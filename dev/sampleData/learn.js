import {eq} from 'drizzle-orm';
import {startPlan} from '../../__tests__/support/plans.js';
import {enrollments} from '../../server/plans/tables.js';

const DAY_MS = 86400000;

// Each item of `days` is a completed day, with its journal entry if it has one.
const SAMPLE_PLANS = [
  {
    key: 'friendship-god',
    startedDaysAgo: 20,
    days: [
      {
        answer:
          'I had never thought of my friends as a gift. I have treated them as good luck.',
        practiceOutcome: 'good',
      },
      null,
      {
        answer:
          'Praying aloud with someone still frightens me, but I would like to try.',
        practiceOutcome: 'hard',
      },
      null,
      null,
      {practiceOutcome: 'good'},
      {answer: 'I want to be the one who rings first.'},
    ],
  },
  {
    key: 'conflict-self',
    startedDaysAgo: 5,
    days: [
      {
        answer: 'Mostly when I am tired and feel that nobody has noticed.',
        practiceOutcome: 'hard',
      },
      null,
      null,
    ],
  },
  {
    key: 'marriage-others',
    startedDaysAgo: 2,
    days: [
      {
        answer: 'That the evenings feel lonely when I bring work home.',
        practiceOutcome: 'good',
      },
      null,
    ],
  },
];

async function seedPlan({server, member}, {key, startedDaysAgo, days}) {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const startedAtMs = Date.now() - startedDaysAgo * DAY_MS;
  const {id, completeDay, editJournal} = await startPlan(member, {key});
  // The API always starts a plan at the present time.
  await server.db
    .update(enrollments)
    .set({startedAt: new Date(startedAtMs)})
    .where(eq(enrollments.id, id));

  for (const [index, journalFields] of days.entries()) {
    const time = new Date(startedAtMs + index * DAY_MS).toISOString();
    await completeDay(index + 1, {completedAt: time, timeZone});
    if (journalFields) {
      await editJournal(index + 1, {...journalFields, updatedAt: time});
    }
  }
}

export async function seedEnrollments({server, member}) {
  for (const samplePlan of SAMPLE_PLANS) {
    await seedPlan({server, member}, samplePlan);
  }
}
