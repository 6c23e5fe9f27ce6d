import {Catalogue} from '../../pages/Catalogue/Catalogue.js';
import {FindMyPlan} from '../../pages/FindMyPlan/FindMyPlan.js';
import {Journal} from '../../pages/Journal.js';
import {Lesson} from '../../pages/Lesson/Lesson.js';
import {MyPlans} from '../../pages/MyPlans.js';
import {PlanDetail} from '../../pages/PlanDetail/PlanDetail.js';
import {PlanReview} from '../../pages/PlanReview.js';
import {Reminders} from '../../pages/Reminders/Reminders.js';

// PlanDetail is in both stacks, so going back returns to whichever screen opened it.
export const LEARN_SCREENS = {
  tab: {Catalogue, MyPlans, PlanDetail},
  fullScreen: {FindMyPlan, Journal, Lesson, PlanDetail, PlanReview, Reminders},
};
