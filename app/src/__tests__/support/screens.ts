import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectLeads } from '@/services/replica/visibleRows';

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function fill(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export const storedLeads = engine => engine.read(db => selectLeads(db, 'ORDER BY name'));
