const MESSAGES_BY_CODE = {
  lesson_locked:
    'That lesson isn’t open yet. Each day opens at midnight after you finish the one before.',
  later_lesson_completed:
    'At a daily pace, only your latest lesson can be undone.',
  plan_paused: 'This plan is paused. Resume it first.',
  plan_left: 'You have left this plan. Continue it first.',
  plan_completed: 'You have already finished this plan.',
  plan_restarted: 'You have since started this plan again.',
};

/** A refused change. Members read `message`. */
export class EnrollmentChangeError extends Error {
  constructor(code) {
    super(MESSAGES_BY_CODE[code]);
    this.name = 'EnrollmentChangeError';
    this.code = code;
  }
}
