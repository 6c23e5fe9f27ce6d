import {startPlan} from '../../__tests__/support/plans.js';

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

async function seedPlan({clock, member}, {key, startedDaysAgo, days}) {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  clock.setTime(Date.now() - startedDaysAgo * DAY_MS);
  const enrollment = await startPlan(member, {key});
  for (const [index, journalFields] of days.entries()) {
    const time = new Date(clock.now()).toISOString();
    await enrollment.completeDay(index + 1, {completedAt: time, timeZone});
    if (journalFields) {
      await enrollment.editJournal(index + 1, {
        ...journalFields,
        updatedAt: time,
      });
    }
    clock.advance(DAY_MS);
  }
  clock.reset();
}

export async function seedEnrollments({server, member}) {
  for (const samplePlan of SAMPLE_PLANS) {
    await seedPlan({clock: server.clock, member}, samplePlan);
  }
}
