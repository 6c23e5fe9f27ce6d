export async function tourLesson({driver}) {
  await driver.visitScreen('home.openLesson', 'home');
  await driver.openScreen('home.openLesson', 'lesson.heading');
  await driver.visitPage('lesson.reference', 'passage');
  await driver.openScreen('lesson.markComplete', 'lesson.completed');
  await driver.openScreen('lesson.next', 'reminders');
  await driver.openScreen('reminders.enable', 'reminders.time');
}

export async function tourPlans({driver}) {
  await driver.openScreen('tabs.learn', 'catalogue.plan');
  await driver.visitPage('catalogue.plan', 'planDetail');

  await driver.openScreen('catalogue.journal', 'journal.entry');
  await driver.visitPopup('journal.delete');
  await driver.pressControls('journal.back');

  await driver.openScreen('catalogue.myPlans', 'myPlans.current');
  await driver.visitPage('myPlans.past', 'planReview');
  await driver.openScreen('myPlans.current', 'planDetail.openLesson');
  await driver.visitPopup('planDetail.leave');
  await driver.openScreen('planDetail.day.7', 'lesson.locked');
}

export async function tourPlanFinder({driver}) {
  await driver.openScreen('home.findMyPlan', 'findMyPlan');
  await driver.pressControls(
    'findMyPlan.relationship.marriage',
    'findMyPlan.situation.tense',
  );
  await driver.openScreen('findMyPlan.safety.unsafe', 'findMyPlan.helpOffer');
  await driver.pressControls(
    'findMyPlan.continue',
    'findMyPlan.dimension.self',
  );
  await driver.openScreen('findMyPlan.experience.some', 'findMyPlan.plan');
}
