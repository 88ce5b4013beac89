import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderTabs } from '@/__tests__/support/render';
import { ADMIN, aLead, STAFF } from '@/__tests__/support/rows';
import { fill, press, storedLeads } from '@/__tests__/support/screens';

const button = name => screen.queryByRole('button', { name });
const expectStored = (engine, leads) =>
  waitFor(async () => expect(await storedLeads(engine)).toMatchObject(leads));

describe('the list', () => {
  test('searches by name and phone, narrows by stage and opens a lead', async () => {
    const leads = [aLead(), aLead({ name: 'João Simões', phone: '+5531988887777' })];
    await renderTabs('leads', { leads });
    await screen.findByText('2 leads');

    await fill('Search by name or phone', 'SIMOES');
    await screen.findByText('1 lead');
    expect(screen.queryByText('Ana Teste')).not.toBeOnTheScreen();

    await fill('Search by name or phone', '(11) 9123');
    await screen.findByText('Ana Teste');
    await press('Lost', 'radio');
    await screen.findByText('No leads found');

    await press('Clear filters');
    await press(/João Simões/);
    expect(await screen.findByText('No history yet')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  async function typeNewLead(leads, phone) {
    const { engine } = await renderTabs('leads', { leads, memberId: STAFF.id });
    await press('Add lead');
    await fill('Name', 'Bia Nova');
    await fill('Phone', phone);
    await press('Save');
    return engine;
  }

  test('refuses a phone with no area code, then saves, and the list shows the lead', async () => {
    const engine = await typeNewLead([], '91234-5678');
    await screen.findByText(/area code is missing/i);
    expect(await storedLeads(engine)).toEqual([]);

    await fill('Phone', '011 91234-5678');
    await press('Save');
    await screen.findByText('1 lead');
    await expectStored(engine, [{ phone: '+5511912345678', ownerId: STAFF.id, stage: 'new' }]);
  });

  test('asks before saving a duplicate, and offers staff no merge', async () => {
    const engine = await typeNewLead([aLead()], '+55 11 91234-5678');
    await screen.findByText('Possible duplicate');
    expect(button('Merge')).not.toBeOnTheScreen();
    expect(await storedLeads(engine)).toHaveLength(1);

    await press('Save anyway');
    await screen.findByText('2 leads');
  });

  test('asks before dropping what was typed', async () => {
    await renderTabs('leads');
    await press('Add lead');
    await fill('Name', 'Bia Nova');
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bia Nova');
  });
});

describe("a lead's screen", () => {
  const open = (lead, seed) => renderTabs(`leads/lead/${lead.id}`, { leads: [lead], ...seed });

  test('logs an interaction into the history', async () => {
    await open(aLead());
    await press('Log interaction');
    await fill('What happened', 'Asked for the price');
    await press('Save');
    expect(await screen.findByText('Asked for the price')).toBeOnTheScreen();
  });

  test.each([
    ['Call', 'tel:+5511912345678', 'call'],
    ['WhatsApp', 'https://wa.me/5511912345678', 'whatsapp'],
  ])('%s opens its app, and one tap logs it', async (name, url, type) => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const { engine } = await open(aLead());
    await press(new RegExp(`${name}$`));
    expect(openURL).toHaveBeenLastCalledWith(url);

    await press('Log it');
    await waitFor(() => expect(screen.queryByText('No history yet')).not.toBeOnTheScreen());
    expect(await engine.read(db => db.all('SELECT type FROM interactions'))).toEqual([{ type }]);
  });

  test('a device that cannot call says so, and offers nothing to log', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
    await open(aLead());
    await press(/Call$/);
    await screen.findByText('This device has no app for that.');
    expect(button('Log it')).not.toBeOnTheScreen();
  });

  test('a member takes a lead that WhatsApp brought', async () => {
    const lead = aLead({ origin: 'whatsapp', source: 'whatsapp', updatedBy: null });
    const { engine } = await open(lead, { memberId: STAFF.id });
    await press('Take this lead');
    await press('Take it');
    await expectStored(engine, [{ ownerId: STAFF.id, source: 'whatsapp' }]);
    await waitFor(() => expect(button('Take this lead')).not.toBeOnTheScreen());
  });

  test('a lead with no phone cannot be called, and can still be edited', async () => {
    const { engine } = await open(aLead({ phone: null, origin: 'whatsapp' }));
    await screen.findByText('No phone');
    expect(button(/Call$/)).not.toBeOnTheScreen();

    await press('Edit');
    await fill('Name', 'Ana Souza');
    await press('Save');
    await expectStored(engine, [{ name: 'Ana Souza', phone: null, ownerId: ADMIN.id }]);
  });

  test('deleting asks first', async () => {
    const { engine } = await renderTabs('leads', { leads: [aLead()] });
    await press(/Ana Teste/);
    await press('Info', 'radio');
    await press('Delete');
    await screen.findByText('Delete this lead?');
    expect(await storedLeads(engine)).toHaveLength(1);

    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1))
    );
    await screen.findByText('0 leads');
  });
});
