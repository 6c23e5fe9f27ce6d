import {expect, test} from './support/fixtures.js';

async function answerQuestions(page, answers) {
  await page.getByTestId('home.findMyPlan').click();
  for (const [question, option] of Object.entries(answers)) {
    await page.getByTestId(`findMyPlan.${question}.${option}`).click();
  }
}

test('three plans are recommended with reasons, without the server', async ({
  phone,
}) => {
  const {page} = phone;
  await page.getByTestId('home.browsePlans').click();
  await page.getByTestId('catalogue.plan').first().waitFor();
  await page.getByTestId('catalogue.home').click();
  await phone.setOffline(true);

  await answerQuestions(page, {
    relationship: 'marriage',
    situation: 'steady',
    safety: 'safe',
    dimension: 'others',
    experience: 'some',
  });

  const plans = page.getByTestId('findMyPlan.plan');
  await expect(plans).toHaveCount(3);
  await expect(plans.first()).toContainText(
    /Words That Build a Marriage.*Your marriage is on your mind/,
  );
});

test('a member who does not feel safe is offered help at once', async ({
  phone: {page},
}) => {
  await answerQuestions(page, {
    relationship: 'marriage',
    situation: 'tense',
    safety: 'unsafe',
  });
  await page.getByTestId('findMyPlan.getHelp').click();

  await expect(page.getByTestId('crisisPanel')).toBeVisible();
});
