import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderTabs } from '@/__tests__/support/render';
import { aLead } from '@/__tests__/support/rows';

const findButton = name => screen.findByRole('button', { name });

test('a pending move is counted at once, and its figure opens the lead', async () => {
  const leads = [aLead({ name: 'Bruno Lima' }), aLead({ name: 'Carla Dias' })];
  const { engine } = await renderTabs('dashboard', { leads });
  await findButton(/^Conversion rate: 0\.0%, 0 of 2 leads/);

  await act(() => engine.edit({ ...leads[0], anchor: 'seeded' }, { stage: 'done' }));
  fireEvent.press(await findButton(/^Conversion rate: 50\.0%, 1 of 2 leads/));

  expect(await screen.findByText('Bruno Lima')).toBeTruthy();
  expect(screen.queryByText('Carla Dias')).toBeNull();
});

test('the charts draw once measured, and say what they show', async () => {
  await renderTabs('dashboard', { leads: [aLead()] });
  for (const name of [/^Leads per day: 1 lead in all/, /^When leads arrive: 1 lead in all/]) {
    const chart = await screen.findByRole('img', { name });
    expect(chart).toBeEmptyElement();
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
    expect(chart).not.toBeEmptyElement();
  }
});
