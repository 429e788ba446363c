import { calls } from '@recycling/contract';

import { answerQuiz, offerEpisode } from './offers';
import { expect, test } from './phone';

async function openLearn(city, phone) {
  const ana = await city.owner();
  await phone.openAs(ana);
  await phone.openTab('Learn');
  return ana;
}

test('a slide shows its picture, or does without one that fails', async ({ city, phone }) => {
  const picture = '/pictures/plastic-what.png';
  await offerEpisode(city, [picture, '/pictures/missing.png', city.url + picture, '']);
  await openLearn(city, phone);
  const images = phone.page.getByRole('main').locator('img[src*="/pictures/"]');

  await phone.tap(/^Jars and lids/);

  for (const [index, isDrawn] of [true, false, true, false].entries()) {
    if (index > 0) await phone.tap('Next');
    await expect(phone.text(`Tip ${index + 1}`)).toBeVisible();
    await expect
      .poll(() => images.evaluateAll((all) => all.map((image) => image.naturalWidth > 0)))
      .toEqual(isDrawn ? [true] : []);
  }
});

test('an episode counts as watched at its last slide, even if the signal is gone just then', async ({
  city,
  phone,
}) => {
  await offerEpisode(city);
  const ana = await openLearn(city, phone);
  await phone.tap(/^Jars and lids/);
  await expect(phone.text('Slide 1 of 2')).toBeVisible();
  await phone.loseSignal();
  expect((await ana.call(calls.listEpisodes)).items.filter(({ watched }) => watched)).toEqual([]);

  await phone.tap('Next');
  await phone.tap('Back');
  await phone.launch();
  await phone.openTab('Learn');
  await phone.regainSignal();

  await expect(phone.button(/^Jars and lids/)).toContainText('Watched');
});

test('a double tap on Next skips no slide', async ({ city, phone }) => {
  await offerEpisode(city);
  await phone.page.clock.install();
  await openLearn(city, phone);
  await phone.tap(/^Jars and lids/);
  await phone.button('Next').hover();
  await phone.page.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 10_000);

  await phone.button('Next').dblclick({ delay: 50 });

  await phone.page.clock.resume();
  await phone.tap('Previous');
  await expect(phone.text('Slide 1 of 2')).toBeVisible();
});

test('three right answers of five earn nothing, and an answer can be changed on the way', async ({ city, phone }) => {
  await offerEpisode(city);
  const ana = await openLearn(city, phone);
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await expect(phone.button('Next')).toBeDisabled();
  await answerQuiz(phone, 1);

  await phone.tap('Previous');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveAccessibleName('Paper bin');
  await phone.page.getByRole('radio', { name: 'Metal bin' }).click();
  await phone.tap('Next', 'See score');

  await expect(phone.text('3 of 5 correct')).toBeVisible();
  await expect(phone.text(/^A pass takes 80%/)).toBeVisible();
  await expect(phone.text(/^Right answer/)).toHaveCount(2);
  expect((await ana.household()).points).toBe(0);
});

test('the answers outlast a lost signal and a lost reply, and the pass still shows its points', async ({
  city,
  phone,
}) => {
  await offerEpisode(city);
  const ana = await openLearn(city, phone);
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await answerQuiz(phone, 0);
  await phone.loseSignal();
  await expect(phone.button('See score')).toBeDisabled();
  await phone.regainSignal();
  await phone.page.route('**/attempts', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await phone.tap('See score');
  await expect(phone.text(/^No answer from the server/)).toBeVisible();
  await phone.page.unrouteAll();

  await phone.tap('See score');

  await expect(phone.text('+5 points')).toBeVisible();
  expect((await ana.household()).points).toBe(5);
});

test('episodes and quizzes follow the language, and each language keeps its own copy', async ({ city, phone }) => {
  await offerEpisode(city);
  await openLearn(city, phone);
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await expect(phone.text('Where does thing 1 go?')).toBeVisible();
  await phone.tap('Back', 'Back');

  await phone.openTab('Settings');
  await phone.page.getByRole('radio', { name: /^Srpski/ }).click();
  await phone.openTab('Učenje');
  await phone.tap(/^Tegle i poklopci/, 'Dalje', 'Uradi kviz');
  await expect(phone.text('Gdje ide stvar 1?')).toBeVisible();
  await phone.tap('Nazad', 'Nazad');

  await phone.loseSignal();
  await phone.openTab('Podešavanja');
  await phone.page.getByRole('radio', { name: 'English' }).click();
  await phone.openTab('Learn');
  await phone.tap(/^Jars and lids/, 'Next', 'Take quiz');
  await expect(phone.text('Where does thing 1 go?')).toBeVisible();
});
