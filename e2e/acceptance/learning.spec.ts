import { answerQuiz, offerEpisode } from '../app/offers';
import { expect, test } from '../app/phone';

test('check 9: Quiz pass once', async ({ city, phone }) => {
  await offerEpisode(city);
  const ana = await city.owner();
  await phone.openAs(ana);
  await phone.openTab('Learn');
  await expect(phone.button(/^Jars and lids/)).toHaveAccessibleName('Jars and lids 3 min Quiz: +5 points');
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');

  await answerQuiz(phone, 1);
  await phone.tap('See score');

  for (const text of ['4 of 5 correct', '+5 points', 'Your answer: Glass bin', 'Right answer: Paper bin']) {
    await expect(phone.text(text)).toBeVisible();
  }
  expect((await ana.household()).points).toBe(5);

  await phone.tap('Retake quiz');
  await answerQuiz(phone, 0);
  await phone.tap('See score');

  await expect(phone.text('5 of 5 correct')).toBeVisible();
  await expect(phone.text(/^No points this time/)).toBeVisible();
  await expect(phone.text('+5 points')).toHaveCount(0);
  expect((await ana.household()).points).toBe(5);
  await phone.tap('Done');
  await expect(phone.button(/^Jars and lids/)).toContainText(/Watched.*Quiz passed/);
  await phone.openTab('Home');
  await expect(phone.text('5 points')).toBeVisible();
});
