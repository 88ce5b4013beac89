import { ADMIN, aLead, CLINIC } from '@/__tests__/support/rows';
import { seededEngine } from '@/services/sync/__tests__/support/seededEngine';

import { findDuplicates, readLeadsById, searchLeads } from '../leadQueries';

const onDay = day => `2026-03-0${day}T12:00:00.000Z`;

const joao = aLead({ name: 'João da Conceição', phone: '+5511912345678', createdAt: onDay(1) });
const lucia = aLead({ name: "Lúcia D'Ávila", phone: '+5531988887777', createdAt: onDay(2) });
const sean = aLead({ name: 'Sean O’Neill', phone: '+351960000001', createdAt: onDay(3) });
const company = aLead({ name: '100% "Vida" S_A', phone: '+551133334444', createdAt: onDay(4) });
const maria = aLead({ name: 'Maria Conceicao', phone: null, createdAt: onDay(5) });
const leads = [
  { ...joao, lastContactAt: onDay(9) },
  { ...lucia, lastContactAt: onDay(8), stage: 'done' },
  sean,
  company,
  { ...maria, stage: 'done' },
];

let engine;
beforeAll(async () => {
  engine = await seededEngine({ clinic: CLINIC, members: [ADMIN], memberId: ADMIN.id, leads });
});

const namesOf = found => found.map(({ name }) => name);

async function search(text, { stage = null, sort = 'created', limit = 30 } = {}) {
  const { leads, total } = await engine.read(db => searchLeads(db, { text, stage, sort }, limit));
  return { names: namesOf(leads), total };
}

test.each([
  ['JOAO', [joao]],
  ['  joão ', [joao]],
  ['conceição', [maria, joao]],
  ['ceicao jo', [joao]],
  ['joao avila', []],
  ['joao 5678', [joao]],
  ['maria 5678', []],
  ["d'avila", [lucia]],
  ['D’Ávila', [lucia]],
  ["o'neill", [sean]],
  ['%', [company]],
  ['_', [company]],
  ['j%o', []],
  ['"vida"', [company]],
  ['100', [company]],
  ["' OR ''='", []],
  ['\\', []],
])('a search for the words %j', async (text, expected) => {
  expect((await search(text)).names).toEqual(namesOf(expected));
});

test.each([
  ['5678', joao],
  ['234-56', joao],
  ['(11) 9123', joao],
  ['011 9123', joao],
  ['91234\u20115678', joao],
  ['+55 11 91234-5678', joao],
  ['0 21 11 91234-5678', joao],
  ['(31) 8888-7777', lucia],
  ['553188887777', lucia],
  ['+351 960', sean],
  ['3333.4444', company],
])('a search for the number %j', async (text, { name }) => {
  expect((await search(text)).names).toEqual([name]);
});

test('the total counts past the page', async () => {
  expect(await search('', { limit: 2 })).toEqual({ names: namesOf([maria, company]), total: 5 });
});

test('a stage narrows the search', async () => {
  expect(await search('conceicao', { stage: 'done' })).toEqual({ names: [maria.name], total: 1 });
});

test('by last contact, leads that were never contacted come last', async () => {
  const { names } = await search('', { sort: 'lastContact' });
  expect(names).toEqual(namesOf([joao, lucia, maria, company, sean]));
});

test('leads read by id keep the given order, without those that are gone', async () => {
  const found = await engine.read(db => readLeadsById(db, [sean.id, aLead().id, joao.id]));
  expect(namesOf(found)).toEqual(namesOf([sean, joao]));
});

test('a duplicate is another lead with the same phone', async () => {
  const matches = async person => namesOf(await engine.read(db => findDuplicates(db, person)));
  expect(await matches(aLead({ phone: joao.phone }))).toEqual([joao.name]);
  expect(await matches(joao)).toEqual([]);
  expect(await matches(aLead({ phone: '+5511933334444' }))).toEqual([]);
  expect(await matches(aLead({ name: maria.name, phone: null }))).toEqual([]);
});
