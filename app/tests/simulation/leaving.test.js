import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { localFiles } from '../../src/services/files/localFiles';
import { pushGateway } from '../../src/services/reminders/pushGateway';
import { handPhoneTo } from './happenings';
import { bookTrip, foundCompany, hireDriver } from './office';
import { seededRandom } from './seededRandom';
import { simulatedPhone } from './simulatedPhone';

/** A driver's phone with a trip, a reminder, a file that was viewed, a picker's copy, and a page that was refused. */
async function phoneInUse() {
  const admin = await foundCompany();
  const driver = await hireDriver(admin);
  await bookTrip(admin, driver.member.id);
  const phone = simulatedPhone(seededRandom(1));
  await handPhoneTo({ phone }, driver);

  const { prefix, enqueue } = phone.client.workspace;
  const [viewed, unsent] = [randomUUID(), randomUUID()];
  for (const key of [viewed, unsent]) await localFiles.write(prefix, key, 'image/png', new Uint8Array(1));
  await enqueue('document.add', { id: randomUUID(), storage_keys: [unsent] });
  await pushGateway.schedule({ day: '2099-01-01', at: Date.parse('2099-01-01'), title: 'Renewal due', body: 'CDL' });
  new Directory(Paths.cache, 'ImagePicker').create({ intermediates: true });
  const picked = new File(Paths.cache, 'ImagePicker', 'license.jpg');
  picked.write(new Uint8Array(1));
  await phone.pass(2000);

  async function expectOnlyUnsentWorkLeft() {
    await waitFor(async () => expect(await localFiles.find(prefix, viewed)).toBeNull());
    expect(picked.exists).toBe(false);
    expect(await pushGateway.pending()).toEqual([]);
    expect([...phone.storage.texts.values()].join()).not.toContain('Joliet');
    expect(await localFiles.find(prefix, unsent)).not.toBeNull();
    expect((await phone.storage.read(`${prefix}outbox`)).notSent).toHaveLength(1);
  }
  return { admin, driver, phone, expectOnlyUnsentWorkLeft };
}

test("a removed member's phone keeps only their unsent work", async () => {
  const { admin, driver, phone, expectOnlyUnsentWorkLeft } = await phoneInUse();
  await admin.call('delete', `/members/${driver.member.id}`);
  phone.client.wake();
  await phone.pass(5000);
  await expectOnlyUnsentWorkLeft();
  phone.kill();
});

test("when another user signs in after an expired session, only the former user's unsent work stays", async () => {
  const { admin, phone, expectOnlyUnsentWorkLeft } = await phoneInUse();
  await handPhoneTo({ phone }, await hireDriver(admin));
  await expectOnlyUnsentWorkLeft();
  phone.kill();
});

test('signing out with no signal ends the session once there is one, even after a restart', async () => {
  const { phone } = await phoneInUse();
  const { refresh_token } = phone.client.workspace.credentials;
  phone.network.isOffline = true;
  await phone.client.signOut();
  await phone.pass(20_000);
  expect([...phone.storage.texts.values()].join()).not.toContain(refresh_token);
  phone.kill();

  phone.network.isOffline = false;
  await phone.launch();
  await phone.pass(0);
  await expect(phone.client.callPublic('post', '/auth/refresh', { refresh_token })).rejects.toMatchObject({
    status: 401,
  });
  expect(await phone.storage.read('sign-outs')).toEqual([]);
  phone.kill();
});
