import { waitFor } from '@testing-library/react-native';
import { handPhoneTo, HAPPENINGS } from './happenings';
import { bookTrip, foundCompany, hireDriver } from './office';
import { expectAllWorkAccountedFor, expectCacheEqualsFreshFetch, expectNothingCrossedUsers } from './promises';
import { seededRandom } from './seededRandom';
import { simulatedPhone } from './simulatedPhone';

// FAULT_SEEDS=7-7 replays one run, and FAULT_SEEDS=1-2000 is the long check.
const [FIRST, LAST] = (process.env.FAULT_SEEDS ?? '1-24').split('-').map(Number);
const SEEDS = Array.from({ length: LAST - FIRST + 1 }, (_, index) => FIRST + index);
const STEPS = 30;
const WEIGHTED = HAPPENINGS.flatMap(([weight, happening]) => Array(weight).fill(happening));

async function newWorld(seed) {
  const random = seededRandom(seed);
  const admin = await foundCompany();
  const world = { random, admin, drivers: [], trips: [], phone: simulatedPhone(random) };
  for (const driver of [await hireDriver(admin), await hireDriver(admin)]) {
    const conversation = await admin.call('post', '/conversations', { kind: 'direct', member_ids: [driver.member.id] });
    world.drivers.push({ ...driver, conversation, accepted: [] });
    world.trips.push(await bookTrip(admin, driver.member.id), await bookTrip(admin, driver.member.id));
  }
  await handPhoneTo(world, world.drivers[0]);
  await world.phone.pass(0);
  return world;
}

test.each(SEEDS)('seed %i: all work is applied once or shown as not sent, and no user sees another’s', async (seed) => {
  const world = await newWorld(seed);
  const { phone, random } = world;
  try {
    phone.network.isFaulty = true;
    for (let step = 0; step < STEPS; step += 1) {
      if (!phone.client) await phone.launch();
      await random.pick('happening', WEIGHTED)(world);
      await phone.pass(random.pick('pause', [0, 0, 700, 3000, 16_000]));
      if (phone.client) expectNothingCrossedUsers(world);
    }

    Object.assign(phone.network, { isFaulty: false, isOffline: false });
    phone.isStorageFailing = false;
    // The user who was there recovers unaided. The other's work has waited for them to sign in.
    for (const user of new Set([world.user, ...world.drivers])) {
      if (!phone.client) await phone.launch();
      if (user !== world.user) await handPhoneTo(world, user);
      await phone.pass(90_000);
      await expectAllWorkAccountedFor(world);
      await waitFor(() => expectCacheEqualsFreshFetch(world), { timeout: 10_000 });
      expectNothingCrossedUsers(world);
    }
  } finally {
    phone.kill();
  }
});
