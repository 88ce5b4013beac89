import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { addLead } from '../../testing/leadCalls';
import { startTestServer } from '../../testing/testServer';

async function serverWith(env?) {
  const server = await startTestServer({ env });
  onTestFinished(server.close);
  return server;
}

test('serves the web build under /app/, with a strict policy and lasting hashed files', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-web-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const script = `index-${'a'.repeat(32)}.js`;
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'private.txt'), 'private');
  writeFileSync(join(folder, 'web/index.html'), '<p>the app</p>');
  writeFileSync(join(folder, 'web', script), 'run()');
  writeFileSync(join(folder, 'web', `${script}.br`), brotliCompressSync('run()'));
  const { anonymous } = await serverWith({ WEB_DIR: join(folder, 'web') });

  expect((await anonymous.get('/')).headers.get('location')).toBe('/app/');
  for (const path of ['/app/', '/app/invite?code=a.b']) {
    const { body, headers } = await anonymous.get(path);
    expect([body, headers.get('cache-control')]).toEqual(['<p>the app</p>', 'no-cache']);
    expect(headers.get('content-security-policy')).toContain(
      "script-src 'self' 'wasm-unsafe-eval';"
    );
  }
  const { body, headers } = await anonymous.get(`/app/${script}`, { 'accept-encoding': 'br' });
  expect([body, headers.get('content-encoding')]).toEqual(['run()', 'br']);
  expect(headers.get('cache-control')).toContain('immutable');
  for (const path of ['/app/missing.js', '/app/..%2Fprivate.txt', '/app/%00.js']) {
    expect(String((await anonymous.get(path)).status)).toMatch(/^4/);
  }
});

test('keeps clinic data out of caches, and compresses a large page', async () => {
  const { admin } = await (await serverWith()).addClinic();
  await addLead(admin, { notes: 'x'.repeat(10_000) });
  const { headers } = await admin.get('/leads');
  expect([headers.get('cache-control'), headers.get('content-encoding')]).toEqual([
    'no-store',
    'gzip',
  ]);
});

test('allows other origins only when they are listed', async () => {
  const { anonymous } = await serverWith({ CORS_ORIGINS: 'https://crm.example.com' });
  const allowed = async origin => {
    const asking = { origin, 'access-control-request-method': 'PATCH' };
    const { headers } = await anonymous.send('OPTIONS', '/leads', undefined, asking);
    return headers.get('access-control-allow-origin');
  };
  expect(await allowed('https://crm.example.com')).toBe('https://crm.example.com');
  expect(await allowed('https://other.example.com')).toBeNull();
});

test.each([
  ['', 429],
  ['loopback', 401],
])(
  'limits each address, believing a proxy only if trusted (TRUST_PROXY=%s)',
  async (trust, status) => {
    const { anonymous } = await serverWith({ RATE_LIMIT: '2', TRUST_PROXY: trust });
    const from = address => anonymous.get('/leads', { 'x-forwarded-for': address });
    await from('192.0.2.1');
    await from('192.0.2.1');

    const refused = await from('192.0.2.1');
    expect([refused.status, refused.body.error.code]).toEqual([429, 'too_many_requests']);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await from('192.0.2.2')).status).toBe(status);
  }
);

test('says what is wrong with a request that it cannot read', async () => {
  const { admin } = await (await serverWith()).addClinic();
  const answers = [
    await admin.post('/leads', '{'),
    await admin.post('/leads', 'name=Ana', { 'content-type': 'text/plain' }),
    await admin.post('/leads', { notes: 'x'.repeat(300_000) }),
    await admin.post('/leads', '['.repeat(20)),
    await admin.post('/leads', {}, { 'idempotency-key': 'k'.repeat(201) }),
    await admin.get('/nothing'),
  ];
  expect(answers.map(({ status, body }) => `${status} ${body.error.code}`)).toEqual([
    '400 invalid_json',
    '415 unsupported_body',
    '413 body_too_large',
    '400 body_too_complex',
    '400 invalid_header',
    '404 not_found',
  ]);
  expect((await addLead(admin, { notes: '\\"[{,'.repeat(3000) })).notes).toHaveLength(15_000);
});

test('logs routes and faults as JSON, without addresses, tokens or an error’s message', async () => {
  const server = await serverWith();
  const { admin } = await server.addClinic();
  await sql`create trigger fault before insert on leads begin select raise(abort, 'Zuleica'); end`.execute(
    server.db
  );
  await admin.get('/Zuleica');
  const { status, bytes } = await admin.post('/leads?q=Zuleica', {
    name: 'Zuleica',
    phone: '11912345678',
  });

  expect([status, bytes.includes('Zuleica')]).toEqual([500, false]);
  await expect
    .poll(() => server.logs.map(line => JSON.parse(line)))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ route: '/leads', status: 500 }),
        expect.objectContaining({
          err: expect.objectContaining({ code: 'SQLITE_CONSTRAINT_TRIGGER' }),
        }),
      ])
    );
  expect(server.logs.join()).not.toMatch(new RegExp(`Zuleica|912345678|${admin.token}`));
});
