// Two phones follow their screens through a random fortnight, beside a bin whose line comes and goes.
import { calls, categories } from '@recycling/contract';

import { SeededRandom } from '../../bench/cities/random';
import { expect, test } from './phone';

const steps = 30;

for (const seed of ['one', 'two']) {
  test(`no bag is lost, and no code that is known to be spent is offered (seed ${seed})`, async ({
    city,
    phone,
    secondPhone,
  }) => {
    test.setTimeout(300_000);
    const random = new SeededRandom(seed);
    const ana = await city.owner();
    const bin = await city.bin();
    const members = [];
    for (const [each, resident] of [
      [phone, ana],
      [secondPhone, await city.memberWith(ana)],
    ]) {
      const hub = await each.controlHub();
      await each.page.clock.install();
      await each.page.addInitScript(() => (window.print = () => {}));
      await each.openAs(resident);
      // `knows` holds the tokens that this phone has been told are spent, by its user or by the server.
      members.push({ phone: each, hub, isOnline: true, knows: new Set() });
    }

    const bags = new Set();
    const unreported = new Map();
    let hours = 0;
    const listCodes = async () => (await ana.call(calls.listCodes)).items;
    const isSpent = ({ status, bagIn, printed }) => status !== 'active' || bagIn || printed;

    /** Whether the bin opens. A phone with no signal may offer a code that another has spent or cancelled since. */
    async function putIn(token, hasLine) {
      if (bags.has(token)) return false;
      if ((await listCodes()).some((code) => code.token === token && code.status === 'cancelled')) return false;
      bags.add(token);
      if (hasLine) expect((await bin.confirm(token)).body).toEqual({ result: 'ok' });
      else unreported.set(token, hours);
      return true;
    }

    async function report() {
      for (const [token, at] of unreported) {
        expect((await bin.confirm(token, { secondsAgo: (hours - at) * 3600 })).body).toEqual({ result: 'ok' });
      }
      unreported.clear();
    }

    /** Taps a category's button on Home, and returns the token that it leads to, if any. */
    async function askForCode(member) {
      await member.phone.tap(`Code for ${random.pick(categories)}`);
      const { qr } = member.phone;
      await expect(qr.or(member.phone.text(/^Limit reached|it needs a connection/))).toBeVisible();
      if (!(await qr.isVisible())) {
        // Leaving Home clears its notice.
        await member.phone.tap('Codes history', 'Back');
        return undefined;
      }
      const token = await member.phone.scan();
      expect([...member.knows]).not.toContain(token);
      return token;
    }

    const leaveUnused = ({ phone, isOnline }) => phone.tap('Back', ...(isOnline ? [] : ['No, I still have it']));

    async function setSignal(member, isOnline) {
      member.isOnline = isOnline;
      if (isOnline) member.hub.mend();
      await (isOnline ? member.phone.regainSignal() : member.phone.loseSignal());
      if (!isOnline) await member.hub.cut();
    }

    const actions = {
      async make(member) {
        if (await askForCode(member)) await leaveUnused(member);
      },
      async carry(member) {
        const hasLine = random.below(2) === 0;
        const token = await askForCode(member);
        if (!token) return;
        if (!(await putIn(token, hasLine))) return leaveUnused(member);
        member.knows.add(token);
        if (!member.isOnline)
          return member.phone.tap(
            ...random.pick([
              ['Back', 'Yes, it is in'],
              ['My bag is in', 'Done'],
            ]),
          );
        if (!hasLine) {
          await expect(member.phone.button('Cancel code')).toBeVisible();
          await member.phone.page.clock.fastForward(10_000);
          await member.phone.tap('My bag is in');
        }
        await member.phone.tap('Done');
      },
      async print(member) {
        if (!(await member.phone.button('Print or send').isVisible())) return;
        await member.phone.tap('Print or send');
        const box = member.phone.page.getByRole('checkbox').last();
        if (!(await box.isChecked())) await box.click();
        await member.phone.tap('Print');
        await expect(member.phone.text(/^These codes are now kept/)).toBeVisible();
        const token = (await member.phone.page.locator('.slip .digits').textContent()).replaceAll(' ', '');
        expect([...member.knows]).not.toContain(token);
        member.knows.add(token);
        await putIn(token, false);
        await member.phone.tap('Back');
      },
      async cancel(member) {
        const token = member.isOnline && (await askForCode(member));
        if (!token) return;
        // Only a phone that has had no signal since could know of this bag.
        if (bags.has(token)) return leaveUnused(member);
        await member.phone.tap('Cancel code', 'Yes, cancel it', 'Done');
      },
      toggleSignal: (member) => setSignal(member, !member.isOnline),
      report,
      async wait() {
        const passed = 5 + random.below(35);
        hours += passed;
        await city.advanceHours(passed);
        for (const member of members) await member.phone.page.clock.fastForward(passed * 3_600_000);
        // A bin has 14 days to report a bag.
        if ([...unreported.values()].some((at) => hours - at > 200)) await report();
      },
    };

    /** Every connected phone has told the server what it knows, and shows what the server knows. */
    async function agree() {
      const online = members.filter(({ isOnline }) => isOnline);
      await expect(async () => {
        const codes = await listCodes();
        const spent = codes.filter(isSpent).map(({ token }) => token);
        const waiting = codes.filter(({ bagIn, receipt, status }) => bagIn && !receipt && status !== 'cancelled');
        const shown = codes.filter(({ bagIn, status }) => status === 'active' && !bagIn);
        for (const { phone, knows } of online) {
          expect(spent).toEqual(expect.arrayContaining([...knows]));
          expect(await phone.button(/Waiting$/).count()).toBe(waiting.length);
          expect(await phone.button(/Expires in/).count()).toBe(shown.length);
          expect(await phone.button(/On paper/).count()).toBe(shown.filter(({ printed }) => printed).length);
        }
        for (const { knows } of online) spent.forEach((token) => knows.add(token));
      }).toPass({ timeout: 30_000 });
    }

    const names = [...Object.keys(actions), 'make', 'make', 'carry', 'carry', 'carry', 'toggleSignal'];
    for (let step = 1; step <= steps; step += 1) {
      const [name, index] = [random.pick(names), random.below(2)];
      await test.step(`${step}: ${name} on phone ${index + 1}`, async () => {
        await actions[name](members[index]);
        await agree();
      });
    }

    for (const member of members) await setSignal(member, true);
    await report();
    await agree();
    const credited = (await listCodes()).filter(({ receipt }) => receipt).map(({ token }) => token);
    expect(bags.size).toBeGreaterThan(3);
    expect(credited.sort()).toEqual([...bags].sort());
    const { points } = await ana.household();
    for (const member of members) await expect(member.phone.text(`${points} points`)).toBeVisible();
  });
}
