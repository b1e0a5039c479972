import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { pickers } from '../../src/services/pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPickedImage(size) {
  const asset = { uri: 'file:///IMG_1.HEIC', fileName: 'IMG_1.HEIC', ...size };
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

afterEach(() => jest.useRealTimers());

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickers.pickImage('camera')).toEqual({ status: 'denied' });
});

test('converts a HEIC photo to JPEG', async () => {
  mockPickedImage({ width: 800, height: 600 });

  expect((await pickers.pickImage('library')).file).toEqual({
    uri: 'file:///converted.jpeg',
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
  });
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('limits the longer side of a %j photo', async (size, expectedCalls) => {
  const { resize } = mockPickedImage(size);

  await pickers.pickImage('library');

  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('reports a cancelled document picker', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickDocument(['application/pdf'])).toEqual({ status: 'cancelled' });
});

test.each([
  ['photo', () => pickers.pickImage('library')],
  ['document', () => pickers.pickDocument(['application/pdf'])],
])('withholds a %s during the dismissal animation only on iOS', async (_kind, pickFile) => {
  jest.useFakeTimers();
  mockPickedImage({ width: 800, height: 600 });
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.pdf' }] });
  const handleResult = jest.fn();

  pickFile().then(handleResult);
  await jest.advanceTimersByTimeAsync(500);

  expect(handleResult).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});
