import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createCacheFile, files } from '../../src/services/files';
import { sharing } from '../../src/services/sharing';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createSourceFile(name) {
  const file = new File(Paths.cache, name);
  file.write('%PDF-1.7');
  return file;
}

test('gives FormData the part that React Native uploads from disk', async () => {
  const part = await files.createFormPart({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(part).toEqual({ uri: 'file:///a.pdf', name: 'a.pdf', type: 'application/pdf' });
});

test('keeps a name with path separators inside the cache', () => {
  expect(createCacheFile('../../secret.pdf').uri).toMatch(
    /\/downloads\/[\w-]+\/_\._\.\._secret\.pdf$/,
  );
});

test('replaces the characters that Android rejects in a file URI', () => {
  expect(createCacheFile('Offer[1]^.pdf').name).toBe('Offer_1__.pdf');
});

test('keeps the extension of a very long name', () => {
  expect(createCacheFile(`${'a'.repeat(300)}.pdf`).name).toMatch(/^a{56}\.pdf$/);
});

test('finds a stored file by user and name', async () => {
  await files.storeFile({ userId: 'user', name: 'photo.jpg', uri: createSourceFile('a.jpg').uri });

  expect(await files.getStoredFileUri({ userId: 'user', name: 'photo.jpg' })).toMatch(
    /users\/user\/photo\.jpg$/,
  );
});

test('deletes the stored files of a user', async () => {
  await files.storeFile({
    userId: 'leaver',
    name: 'photo.jpg',
    uri: createSourceFile('b.jpg').uri,
  });

  await files.deleteStoredFiles('leaver');

  expect(await files.getStoredFileUri({ userId: 'leaver', name: 'photo.jpg' })).toBeNull();
});

test('shares a printed PDF under its own name', async () => {
  printToFileAsync.mockResolvedValue({ uri: createSourceFile('printed.pdf').uri });

  await sharing.sharePdf({ html: '<p></p>', name: 'Costs.pdf' });

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/Costs\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
