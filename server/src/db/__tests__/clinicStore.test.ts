import { randomUUID } from 'node:crypto';

import { Refusal } from '@clinic-crm/core/problems';
import { expect, test } from 'vitest';

import { onEachEngine } from '../../testing/onEachEngine';
import { readWithTicket } from '../workerReads';

const exam = name => ({ id: randomUUID(), name, archived: 0 });
const examNames = async reader => (await reader.directory()).exams.map(({ name }) => name);

onEachEngine('a clinic store', kit => {
  test('reads and changes only its own clinic', async () => {
    const [one, other] = [await kit.server.addClinic(), await kit.server.addClinic()];
    const shared = exam('MRI');
    for (const { store } of [one, other]) await store.write(tx => tx.insert('exams', [shared]));

    await one.store.write(tx => tx.update('exams', { name: 'CT' }).execute());
    expect([await examNames(one.store), await examNames(other.store)]).toEqual([['CT'], ['MRI']]);
    await one.store.write(tx => tx.delete('exams').execute());
    expect([await examNames(one.store), await examNames(other.store)]).toEqual([[], ['MRI']]);
  });

  test('gives simultaneous writes their own sequence numbers, and undoes only those that fail', async () => {
    const { store } = await kit.server.addClinic();
    const taken = exam('taken');
    await store.write(tx => tx.insert('exams', [taken]));
    const results = await Promise.allSettled(
      Array.from({ length: 90 }, (_, index) =>
        store.write(async tx => {
          await tx.insert('exams', [exam(`exam ${index}`)]);
          if (index % 3 === 1) throw new Refusal(409, 'id_taken');
          if (index % 3 === 2) await tx.insert('exams', [taken]);
        })
      )
    );

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(30);
    const rows = await store.select('exams').select('seq').orderBy('seq').execute();
    expect(rows.map(({ seq }) => seq)).toEqual(Array.from({ length: 31 }, (_, index) => index + 2));
    expect((await store.head()).seq).toBe(32);
  });

  test('undoes only the repeatable write that fails midway, and reruns no other kind', async () => {
    const { store } = await kit.server.addClinic();
    const taken = exam('taken');
    await store.write(tx => tx.insert('exams', [taken]));
    const runs = {};
    const work = (name, ending) => async tx => {
      runs[name] = (runs[name] ?? 0) + 1;
      if (name !== 'refused early') await tx.insert('exams', [exam(name)]);
      await ending?.(tx);
      return { answer: name };
    };
    const repeatable = (name, ending) =>
      store.writeOnce({ isRepeatable: true, run: work(name, ending) });
    const refuse = () => Promise.reject(new Refusal(409, 'id_taken'));
    const collide = tx => tx.insert('exams', [taken]);
    const together = async (...writes) =>
      (await Promise.allSettled(writes)).map(({ value }) => value ?? 'failed');

    expect([
      await together(repeatable('a'), repeatable('refused early', refuse), repeatable('b')),
      await together(repeatable('c'), repeatable('refused late', refuse), repeatable('d')),
      await together(repeatable('e'), repeatable('faulty', collide), repeatable('f')),
      await together(repeatable('g'), repeatable('faulty', collide), store.write(work('h'))),
    ]).toEqual([
      ['a', 'failed', 'b'],
      ['c', 'failed', 'd'],
      ['e', 'failed', 'f'],
      ['g', 'failed', { answer: 'h' }],
    ]);
    expect((await examNames(store)).sort()).toEqual([...'abcdefgh', 'taken']);
    expect(runs).toMatchObject({ a: 1, c: 2, e: 2, g: 1, h: 1 });
    expect((await store.head()).seq).toBe(10);
  });

  test('applies a key once when its retries arrive together', async () => {
    const { clinicId, admin } = await kit.server.addClinic();
    const store = kit.server.storeOf(clinicId, { memberId: admin.memberId, key: 'k', action: 'a' });
    const add = () =>
      store.writeOnce({
        async run(tx) {
          const row = exam('MRI');
          await tx.insert('exams', [row]);
          return { receipt: row.id, answer: row.id };
        },
        replay: async (_, id) => id,
      });

    expect(new Set(await Promise.all([add(), add(), add()])).size).toBe(1);
    expect(await examNames(store)).toEqual(['MRI']);
  });

  test('stores more rows than one statement takes, and lends them to a reader elsewhere', async () => {
    const { store } = await kit.server.addClinic();
    const names = Array.from({ length: 5001 }, (_, index) => `"João" \\ 😀 ${index}`);
    await store.write(tx => tx.insert('exams', names.map(exam)));

    const read = await readWithTicket(structuredClone(await store.workerTicket()), examNames);
    expect(read.sort()).toEqual(names.sort());
    expect((await kit.server.anonymous.get('/health')).status).toBe(200);
  });
});
