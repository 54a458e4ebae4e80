import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { clarityCsv } from '../../core/test/support/exportFiles';
import { goTo, renderMember } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test("a picked file is previewed and stored, and the picker's copy is deleted", async () => {
  const copy = {
    exists: true,
    delete: jest.fn(),
    text: async () => clarityCsv([['2025-03-20T08:00:00', 104]]),
  };
  File.mockImplementation(() => copy);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'march.csv', uri: 'file:///cache/a', size: 300 }],
  });
  const store = await renderMember();

  await goTo('Devices');
  expect(screen.getByText(/not yet tried with a real sensor/)).toBeTruthy();
  await press('Import a file');
  await press('Choose a file');
  await press('Import 1 reading');
  await screen.findByText('1 reading imported');

  expect(store.logbook.list('glucoseOrigin')).toMatchObject([{ type: 'file', label: 'march.csv' }]);
  expect(store.logbook.list('sensorDay')).toMatchObject([{ mgdl: [104] }]);
  expect(copy.delete).toHaveBeenCalled();
});
