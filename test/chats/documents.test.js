import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { inspectFile, MAX_FILE_BYTES } from '../../src/lib/documents';
import { HttpError } from '../fakes/api';
import { renderApp } from '../support/renderApp';
import { buildPartner, PARTNER_ID } from '../support/users';
import { buildDocument, createChatHandlers, PICKED_PDF } from './fixtures';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const getRequests = (api, route) => api.requests.filter((request) => request.route === route);

function renderDocuments({ documents = [], handlers, ...options } = {}) {
  return renderApp({
    path: '/documents',
    handlers: { ...createChatHandlers({ documents }), ...handlers },
    configureServices: ({ pickers }) => pickers.pickDocument.mockResolvedValue(PICKED_PDF),
    ...options,
  });
}

test.each([
  ['%PDF', MAX_FILE_BYTES, { mimeType: 'application/pdf' }],
  ['\xff\xd8\xff\xe1', 4, { mimeType: 'image/jpeg' }],
  ['\x89PNG', 4, { mimeType: 'image/png' }],
  ['GIF8', 4, { problem: 'unsupportedType' }],
  ['%P', 2, { problem: 'unsupportedType' }],
  ['', 0, { problem: 'empty' }],
  ['%PDF', MAX_FILE_BYTES + 1, { problem: 'tooLarge' }],
])('inspects a file that starts with %j and has %i bytes', (content, sizeBytes, expected) => {
  const leadingBytes = Buffer.from(content, 'latin1');

  expect(inspectFile({ sizeBytes, leadingBytes })).toEqual(expected);
});

test('groups documents by stage, with the requested stage first', async () => {
  const documents = [4, 5, 2].map((stageIndex) => buildDocument({ stageIndex }));
  await renderDocuments({ documents, path: '/documents?stageIndex=5' });

  const headings = await screen.findAllByText(/^(Mortgage|Legal|Surveys)$/);

  expect(headings.map(({ props }) => props.children)).toEqual(['Surveys', 'Mortgage', 'Legal']);
});

test('refuses an oversized file before uploading it', async () => {
  const { api, services } = await renderDocuments();
  services.files.getSizeBytes.mockResolvedValue(MAX_FILE_BYTES + 1);

  await pressButton('Upload a file');
  await pressButton('Choose a file');

  expect(await screen.findByText('Payslip.PDF is 20.1 MB. The limit is 20 MB.')).toBeOnTheScreen();
  expect(getRequests(api, 'POST /documents')).toEqual([]);
});

test('offers no file source when the journey is full', async () => {
  const listFullJourney = () => ({ items: [], remainingCount: 0 });
  await renderDocuments({ handlers: { 'GET /documents': listFullJourney } });

  await pressButton('Upload a file');

  expect(await screen.findByText(/up to 200 files/)).toBeOnTheScreen();
  expect(screen.queryByText('Choose a file')).toBeNull();
});

test('leads to the phone settings when the camera is denied', async () => {
  const { services } = await renderDocuments();
  services.pickers.pickImage.mockResolvedValue({ status: 'denied' });
  await pressButton('Upload a file');
  await pressButton('Take a photo');

  await pressButton('Open phone settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('repeats a failed upload under the same id', async () => {
  const handleUpload = jest.fn(() => buildDocument());
  handleUpload.mockImplementationOnce(() => {
    throw new HttpError(503, { code: 'service_unavailable', message: 'Unavailable.' });
  });
  await renderDocuments({ handlers: { 'POST /documents': handleUpload } });
  await pressButton('Upload a file');
  await pressButton('Choose a file');
  await pressButton('Upload');
  await screen.findByText('Unavailable.');

  await pressButton('Upload');

  await screen.findByText('Filed in Mortgage');
  const [firstId, secondId] = handleUpload.mock.calls.map(([{ body }]) => body.getAll('id')[0]);
  expect(secondId).toBe(firstId);
});

test('shares a document with the partner only on request', async () => {
  const document = buildDocument();
  const handlers = {
    'PATCH /documents/{document_id}': ({ body }) => Object.assign(document, body),
  };
  await renderDocuments({ documents: [document], partner: buildPartner(), handlers });
  await screen.findByText(/Only you/);
  await pressButton('Actions for Payslip.pdf');

  fireEvent.press(screen.getByRole('switch', { name: 'Share with partner' }));

  expect(await screen.findByText(/Shared with Tom/)).toBeOnTheScreen();
});

test("offers no change to the partner's document", async () => {
  const documents = [buildDocument({ ownerId: PARTNER_ID, isSharedWithPartner: true })];
  await renderDocuments({ documents, partner: buildPartner() });

  await pressButton('Actions for Payslip.pdf');

  expect(screen.getByText(/only they can change it/)).toBeOnTheScreen();
  expect(screen.queryByText(/^(Delete|Rename or move|Send in a chat)$/)).toBeNull();
});

test('opens a downloaded document in another app where none shows inline', async () => {
  const { services } = await renderDocuments({ documents: [buildDocument()] });

  await pressButton(/^Open Payslip/);

  await waitFor(() =>
    expect(services.fileViewer.openInOtherApp).toHaveBeenCalledWith({
      uri: 'file:///cache/Payslip.pdf',
      name: 'Payslip.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('says so when a document to share does not download', async () => {
  const { services } = await renderDocuments({ documents: [buildDocument()] });
  services.files.download.mockRejectedValue(new Error('Status 404'));
  await pressButton('Actions for Payslip.pdf');

  await pressButton('Share or save a copy');

  expect(await screen.findByText(/didn’t download/)).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test('says so when the share sheet does not open', async () => {
  const { services } = await renderDocuments({ documents: [buildDocument()] });
  services.sharing.shareFile.mockRejectedValue(new Error('Another share request is in progress'));
  await pressButton('Actions for Payslip.pdf');

  await pressButton('Share or save a copy');

  expect(await screen.findByText(/Couldn’t share this file/)).toBeOnTheScreen();
});
