import { DAY_MS } from '../domain/src/limits';
import { addAudiobook } from '../server/test/support/makeAudio';
import { cardButton, goOffline, shelfCard, signInWithLoans } from './support/shelf';
import { accessFaults, button, expect, shown, test } from './support/test';

const BOOK = 'The Long Tide';

test('an audiobook plays by chapters, at any speed, offline, from its place, until its loan ends', async ({
  page,
  region,
}) => {
  await page.addInitScript(() => {
    window.Audio = new Proxy(Audio, { construct: (Real) => Object.assign(window, { sound: new Real() }).sound });
  });
  const sound = () =>
    page.evaluate(() => {
      const { paused, playbackRate, currentTime } = (window as unknown as { sound: HTMLAudioElement }).sound;
      return { paused, playbackRate, seconds: Math.floor(currentTime) };
    });
  await signInWithLoans(page, region, [await addAudiobook(region, { lengths: [24, 1200, 1200] })]);

  await test.step('opening it downloads it', async () => {
    await shelfCard(page, BOOK).getByRole('link').click();
    await expect(shown(page, 'Chapter 1')).toBeVisible();
    expect(await accessFaults(page)).toEqual([]);
  });
  await test.step('skips cross from one track to the next and back', async () => {
    await button(page, 'Forward 15 seconds').click();
    await button(page, 'Forward 15 seconds').click();
    await expect(shown(page, 'Chapter 2')).toBeVisible();
    await expect.poll(sound).toMatchObject({ seconds: 6, paused: true });
    await button(page, 'Back 15 seconds').click();
    await expect(shown(page, '0:15')).toBeVisible();
    await page.getByRole('slider').press('ArrowLeft');
    await expect.poll(sound).toMatchObject({ seconds: 0 });
    await page.getByRole('slider').press('ArrowRight');
    await expect.poll(sound).toMatchObject({ seconds: 15 });
  });
  await test.step('it plays on into the next chapter at the chosen speed', async () => {
    await button(page, 'Speed 1×').click();
    await button(page, '2×').click();
    await button(page, 'Play').click();
    await expect(shown(page, 'Chapter 2')).toBeVisible();
    await expect.poll(sound).toMatchObject({ playbackRate: 2, paused: false });
    expect(await page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe('Chapter 2');
  });
  await test.step('it goes on behind My Shelf, which can pause it', async () => {
    await button(page, 'Back').click();
    await cardButton(page, BOOK, 'Pause').click();
    await expect.poll(sound).toMatchObject({ paused: true });
    await cardButton(page, BOOK, 'Listen').click();
  });
  await test.step('the list and the slider move the place, which is resumed offline', async () => {
    await button(page, 'Chapters').click();
    await page.getByRole('button', { name: /^Chapter 3/ }).click();
    await page.getByRole('slider').click();
    await expect.poll(async () => Math.round((await sound()).seconds / 100)).toBe(6);
    const before = await sound();
    await goOffline(page);
    await page.reload();
    await expect(shown(page, 'Chapter 3')).toBeVisible();
    await expect.poll(sound).toEqual(before);
    await button(page, 'Play').click();
    await expect.poll(async () => (await sound()).seconds).toBeGreaterThan(before.seconds);
  });

  await page.clock.setSystemTime(Date.now() + 15 * DAY_MS);
  await expect(shown(page, 'Your loan has ended')).toBeVisible();
  await expect.poll(sound).toMatchObject({ paused: true });
});
