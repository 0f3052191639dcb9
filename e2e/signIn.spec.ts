import { addMember, addStaff, PASSWORD, staffHeaders } from '../server/test/support/factories';
import { DESKTOP } from './support/browser';
import { accessFaults, button, expect, shown, signIn, submitSignIn, tab, test } from './support/test';

test('1. Signed-in member without consent: enter valid credentials → "Consent required" shown, no session created', async ({
  page,
  context,
  region,
  standIn,
}) => {
  const { memberNo, name } = await addMember(region, { consentGiven: false });
  const sessions = () => region.db.selectFrom('memberSessions').selectAll().execute();
  await page.goto('/app/sign-in');
  await submitSignIn(page, memberNo);
  await expect(shown(page, 'Consent required')).toBeVisible();
  await expect(shown(page, `${standIn.url}/consent`)).toBeVisible();
  await expect(page.getByRole('alert').getByRole('button')).toHaveText([/Retry/]);
  expect(await sessions()).toEqual([]);
  expect(await accessFaults(page)).toEqual([]);

  const website = await context.newPage();
  await website.setViewportSize(DESKTOP.viewport);
  await website.goto('/consent');
  await submitSignIn(website, memberNo);
  await expect(shown(website, name)).toBeVisible();
  await button(website, 'I agree').click();
  await expect(shown(website, 'Agreed to version 1 of the notice')).toBeVisible();
  expect(await accessFaults(website)).toEqual([]);

  await button(page, 'Retry').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await sessions()).toHaveLength(1);

  await website.getByLabel('Current password').fill(PASSWORD);
  await website.getByLabel('New password', { exact: true }).fill('a new password');
  await website.getByLabel('New password again').fill('a new password');
  await button(website, 'Change password').click();
  await expect(shown(website, 'Your password is changed.')).toBeVisible();
  await button(website, 'Withdraw consent').click();
  await button(website, 'Withdraw').click();
  await expect(shown(website, 'Withdrew consent')).toBeVisible();
  expect(await sessions()).toEqual([]);
});

test('a refused sign-in gives the true reason, and one without a connection can be retried', async ({
  page,
  region,
  standIn,
}) => {
  const [member, suspended] = [await addMember(region), await addMember(region, { status: 'suspended' })];
  await page.goto('/app/sign-in');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Enter your password.')).toBeVisible();
  await submitSignIn(page, member.memberNo, 'wrong');
  await expect(page.getByRole('alert')).toHaveText('That member ID and password do not match.');
  await submitSignIn(page, suspended.memberNo);
  await expect(page.getByRole('alert')).toContainText('Your membership is suspended.');

  standIn.set({ fault: 'offline' });
  await submitSignIn(page, member.memberNo);
  await expect(page.getByRole('alert')).toContainText('No connection');
  standIn.set({});
  await button(page, 'Retry').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a passkey added after the first sign-in replaces the password, until staff reset that', async ({
  page,
  context,
  region,
  request,
}) => {
  const member = await addMember(region);
  const devTools = await context.newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signIn(page, member.memberNo);
  await tab(page, 'My Library').click();
  await button(page, 'Add a passkey').click();
  await expect(shown(page, 'Passkey added.')).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await region.db.deleteFrom('memberSessions').execute();
  await page.goto('/app/sign-in');
  await button(page, 'Use a passkey').click();
  await expect(tab(page, 'Home')).toBeVisible();
  expect(await region.db.selectFrom('memberSessions').select('memberId').execute()).toEqual([{ memberId: member.id }]);

  const headers = await staffHeaders(region, await addStaff(region));
  await request.put(`/staff/members/${member.id}/password`, { headers, data: { password: 'a new password' } });
  await page.goto('/app/sign-in');
  await button(page, 'Use a passkey').click();
  await expect(shown(page, 'That passkey does not work here.')).toBeVisible();
});
