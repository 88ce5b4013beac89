import { fireEvent, screen } from '@testing-library/react-native';

import { renderTabs } from '@/__tests__/support/render';
import { STAFF } from '@/__tests__/support/rows';
import { api, ApiFailure } from '@/services/api';

const press = async name => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => jest.restoreAllMocks());

test('staff get Profile and Appearance, and none of the admin’s rows', async () => {
  await renderTabs('settings', { memberId: STAFF.id });

  await screen.findByRole('button', { name: /Profile/ });
  expect(screen.getByRole('button', { name: /Appearance/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Team|Exam catalog|Privacy/ })).toBeNull();
});

test('a refused exam name shows beside its field, and stays typed', async () => {
  const error = { code: 'exam_name_taken', message: '', fields: { name: 'Already there.' } };
  jest.spyOn(api, 'post').mockRejectedValue(new ApiFailure('refused', 409, { error }));
  await renderTabs('settings');
  await press('Exam catalog');
  await press('Add exam');
  fireEvent.changeText(screen.getByLabelText('Name'), 'X-ray');
  await press('Save');

  await screen.findByText('Already there.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('X-ray');
});
