import { setImmediate as nextTurn } from 'node:timers/promises';

import { expect, vi } from 'vitest';

import { DAY_MS } from '@clinic-crm/core/time';

import { seededRandom } from '../../../bench/generator/random';
import type { TestServer } from '../../../server/src/testing/testServer';
import { expectEqualToServer, serverRows } from '../support/equality';
import { TestDevice, type Network } from '../support/testDevice';

import { SimulatedMember } from './member';
import { openOffice } from './office';
import { Patients } from './patients';
import { Referee } from './referee';
import { Wire } from './wire';

const STEPS = 300;
const STEP_MS = 3000;

/** One clinic's eventful day on five devices. Returns the server's answer to each command. */
export async function simulate(server: TestServer, seed: number, sabotage?: Network) {
  const random = seededRandom(seed);
  const clinic = await server.addClinic();
  const staff = [];
  for (const name of ['Bia', 'Caio', 'Dora']) staff.push(await clinic.addMember({ name }));
  const patients = new Patients(random);
  const referee = new Referee(() => clinic.store);
  const wire = new Wire(random, referee, sabotage);
  const runOffice = await openOffice(server, clinic, random, patients, referee);

  // The admin has two devices.
  const members: SimulatedMember[] = [];
  for (const login of [clinic.admin, clinic.admin, ...staff]) {
    const device = await TestDevice.synced(server, login, { randomId: random.id });
    device.network = wire.networkFor(device);
    members.push(new SimulatedMember(device, random, patients, referee));
  }
  const devices = members.map(({ device }) => device);

  async function restartApp(member: SimulatedMember): Promise<void> {
    member.closeForm();
    await member.device.start();
    member.device.engine.wake();
  }

  /** The app dies a few statements into whatever the next request or reply sets off. */
  async function killApp(member: SimulatedMember): Promise<void> {
    member.device.stepsToLive = random.below(25);
    for (let step = 0; step < 4; step++) await andSettle(wire.step());
    await restartApp(member);
  }

  async function signInAgain(member: SimulatedMember): Promise<void> {
    await member.device.wipe();
    await restartApp(member);
  }

  for (let step = 0; step < STEPS; step++) {
    vi.setSystemTime(Date.now() + STEP_MS);
    const member = random.pick(members);
    const { device } = member;
    await andSettle(
      random.weighted<() => unknown>([
        [() => wire.step(), 190],
        [() => member.act(), 60],
        [() => device.engine.wake(), 12],
        [() => device.clock.fire(), 14],
        [() => wire.deliverStray(), 6],
        [() => wire.cutOff.delete(device) || (random.chance(0.4) && wire.cutOff.add(device)), 8],
        [runOffice, 7],
        [() => killApp(member), 3],
        [() => signInAgain(member), 0.5],
        [() => (device.clock.skewMs = (random.below(3) - 1) * DAY_MS), 1],
        [() => server.restart(), 0.2],
      ])()
    );
  }

  wire.isFaulty = false;
  wire.cutOff.clear();
  /** Once to send everything, and once more to hear of what the others sent. */
  async function settle(): Promise<void> {
    await wire.deliverAllStrays();
    for (let round = 0; round < 2; round++) {
      devices.forEach(({ engine }) => engine.wake({ retry: true }));
      await nextTurn();
      while (wire.isBusy) await andSettle(wire.step());
    }
  }
  // A request that was already lost when the faults ended fails its round, so this takes two.
  await settle();
  await settle();
  await referee.checkNothingLost(await serverRows(clinic.admin));

  // Work that waits behind a review still shows on its device, so it is released before comparing.
  for (const device of devices) await releaseWaitingWork(device, referee, settle);
  const rows = await serverRows(clinic.admin);
  const erasedWords = referee.wordsOnlyOf(rows.removed.filter(({ reason }) => reason === 'erased'));
  for (const device of devices) {
    await expectEqualToServer(device, rows);
    expect(device.outboxSize(), 'only reviews stay').toBe((await device.inReview()).length);
    const text = device.bytes().toString('latin1') + JSON.stringify(rows);
    expect(
      erasedWords.filter(word => text.includes(word)),
      'no erased text remains'
    ).toEqual([]);
    device.close();
  }
  return referee.outcomes;
}

async function releaseWaitingWork(
  device: TestDevice,
  referee: Referee,
  settle: () => Promise<void>
) {
  while (device.engine.standing.pending > 0) {
    for (const { key } of await device.inReview()) {
      await referee.witness(device, () => device.engine.resolve(key, { kind: 'discard' }));
    }
    await settle();
  }
}

/** Devices work in microtasks, so one turn of the event loop takes each to its next request. */
async function andSettle(action: unknown): Promise<void> {
  await action;
  await nextTurn();
}
