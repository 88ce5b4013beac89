import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { renderTabs } from '@/__tests__/support/render';

const mockDeleted = [];
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    exists = true;
    constructor(uri) {
      this.delete = () => mockDeleted.push(uri);
    }
  },
}));

test("a file over 5 MB is refused on the phone, and the app's copy of it is deleted", async () => {
  const asset = { uri: 'file:///cache/leads.csv', name: 'leads.csv', size: 6_000_000 };
  getDocumentAsync.mockResolvedValue({ assets: [asset] });
  await renderTabs('settings/import');

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await screen.findByText(/larger than 5 MB/);
  fireEvent.press(screen.getByRole('button', { name: 'Choose another file' }));

  await screen.findByRole('button', { name: 'Choose a file' });
  expect(mockDeleted).toEqual([asset.uri]);
});
