import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { selectPhotoQueue } from '../../src/redux/photoSelectors';
import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp } from '../support/renderApp';
import { ALDER_ID, buildHomeId, buildRecords } from './fixtures';
import { pressButton } from './interactions';

const PHOTO_FIELDS = { propertyId: ALDER_ID, createdAt: '2027-01-10T09:00:00Z' };
const PICKED_RESULT = { status: 'picked', file: { uri: 'file:///picked.jpg' } };

async function renderDetail(photo = {}) {
  const app = await renderApp({
    path: `/properties/${ALDER_ID}`,
    records: buildRecords({ photo }),
  });
  const storePhoto = ({ body }) => {
    app.api.setRecord('photo', body.get('id'), PHOTO_FIELDS);
    return PHOTO_FIELDS;
  };
  const handleUpload = jest.fn(storePhoto);
  app.api.handlers['POST /photos'] = handleUpload;
  app.services.pickers.pickImage.mockResolvedValue(PICKED_RESULT);
  return { ...app, handleUpload, storePhoto };
}

async function takePhoto() {
  pressButton('Add a photo');
  fireEvent.press(screen.getByText('Take a photo'));
  await flushUpdates();
}

function deleteShownPhoto() {
  pressButton('Delete this photo');
  pressButton('Delete');
}

const waitForEmptyQueue = (getStore) =>
  waitFor(() => expect(selectPhotoQueue(getStore().getState())).toEqual([]));

test('a photo taken offline shows at once, survives a restart and uploads on reconnect', async () => {
  const { api, setIsOnline, restart } = await renderDetail();
  await setIsOnline(false);
  await takePhoto();
  await restart();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();

  await setIsOnline(true);

  await waitFor(() => expect(screen.queryByText('Waiting to upload')).toBeNull());
  expect(Object.values(api.records.photo)).toEqual([PHOTO_FIELDS]);
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('a photo deleted before its upload is never sent', async () => {
  const { handleUpload, setIsOnline, getStore } = await renderDetail();
  await setIsOnline(false);
  await takePhoto();

  deleteShownPhoto();
  await setIsOnline(true);

  await waitForEmptyQueue(getStore);
  expect(handleUpload).not.toHaveBeenCalled();
});

test('a photo deleted during its upload is deleted on the server', async () => {
  const { api, handleUpload, storePhoto } = await renderDetail();
  let finishUpload;
  handleUpload.mockImplementation(
    (request) => new Promise((resolve) => (finishUpload = () => resolve(storePhoto(request)))),
  );
  await takePhoto();
  await waitFor(() => expect(handleUpload).toHaveBeenCalled());

  deleteShownPhoto();
  await act(async () => finishUpload());

  await waitFor(() =>
    expect(Object.values(api.records.photo)).toEqual([{ ...PHOTO_FIELDS, isDeleted: true }]),
  );
});

test('a refused photo is kept with the server’s reason, and can be retried', async () => {
  const { api, handleUpload, getStore } = await renderDetail();
  handleUpload.mockRejectedValueOnce(
    new HttpError(409, { code: 'limit_exceeded', message: 'Too many photos.' }),
  );
  await takePhoto();
  await screen.findByText('Too many photos.');

  pressButton('Try again');

  await waitForEmptyQueue(getStore);
  expect(Object.keys(api.records.photo)).toHaveLength(1);
});

test('deletes an uploaded photo', async () => {
  const photoId = buildHomeId(1);
  const { api } = await renderDetail({ [photoId]: PHOTO_FIELDS });

  deleteShownPhoto();

  await waitFor(() => expect(api.records.photo[photoId].isDeleted).toBe(true));
});

test('refuses a photo past the limit before opening the picker', async () => {
  const ids = Array.from({ length: 20 }, (_, index) => buildHomeId(index));
  await renderDetail(Object.fromEntries(ids.map((id) => [id, PHOTO_FIELDS])));

  pressButton('Add a photo');

  expect(screen.getByText(/up to 20 of your photos/)).toBeOnTheScreen();
});

test('explains a denied camera permission', async () => {
  const { services } = await renderDetail();
  services.pickers.pickImage.mockResolvedValue({ status: 'denied' });

  await takePhoto();

  expect(screen.getByText('Gable can’t use the camera')).toBeOnTheScreen();
});

test('reports a photo that cannot be read', async () => {
  const { services } = await renderDetail();
  services.pickers.pickImage.mockRejectedValue(new Error('Decoding failed'));

  await takePhoto();

  expect(screen.getByText(/Couldn’t add that photo/)).toBeOnTheScreen();
});
