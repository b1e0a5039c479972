import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import { fileViewer } from '../../src/services/fileViewer';

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ contentUri: uri.replace('file:///', 'content://') })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FILE = { uri: 'file:///cache/Offer.pdf', name: 'Offer.pdf', mimeType: 'application/pdf' };

test('shows a file inline only on iOS, without scripts or access to other files', () => {
  const expectedProps = {
    ios: expect.objectContaining({
      source: { uri: FILE.uri },
      allowingReadAccessToURL: FILE.uri,
      javaScriptEnabled: false,
    }),
  };

  expect(fileViewer.InlineView?.({ file: FILE }).props).toEqual(expectedProps[Platform.OS]);
});

test('gives another app read access through a content URI', async () => {
  await fileViewer.openInOtherApp(FILE);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://cache/Offer.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});
