import { answerQuiz, askForBun, offerBun, offerEpisode, ownerWith } from './offers';
import { test } from './phone';
import { phoneSizes, screenCheck } from './screenCheck';

for (const size of phoneSizes) {
  test(`Learn, Rewards and Progress meet WCAG 2.2 AA and fit ${size.name}`, async ({ city, phone }) => {
    test.slow();
    await offerBun(city);
    await offerEpisode(city, ['/pictures/plastic-what.png', '']);
    const check = await screenCheck(phone, size);
    await phone.openAs(await ownerWith(city, 30));

    await phone.tap(/^On par/);
    await check(phone.text('Unlocked'));
    await phone.tap(/^Points history/);
    await check(phone.text('Plastic').first());
    await phone.tap('Back', 'Back');

    await phone.openTab('Learn');
    await check(phone.button(/^Jars and lids/));
    await phone.tap(/^Jars and lids/);
    await check(phone.text('Slide 1 of 2'));
    await phone.tap('Next', 'Take quiz');
    await answerQuiz(phone, 1);
    await check(phone.button('See score'));
    await phone.tap('See score');
    await check(phone.text('+5 points'));
    await phone.tap('Done');

    await phone.openTab('Rewards');
    await check(phone.text('A bun'));
    await askForBun(phone);
    await check(phone.page.getByRole('dialog'));
    await phone.tap('Yes, redeem');
    await check(phone.text('Voucher code'));
    await phone.tap('Back', /^My vouchers/);
    await check(phone.text('Issued'));
  });
}
