import { selectSavedHome } from '../../src/redux/homeSelectors';
import { createTestRuntime } from '../support/createTestRuntime';
import { USER_ID } from '../support/users';
import { ALDER_ID, buildHomeId, buildRatings, buildRecords, LINDEN_ID } from './fixtures';

const RATING = { propertyId: ALDER_ID, userId: USER_ID, value: 2 };
const ALDER_EDITS = [
  ['savedHome', ALDER_ID, { notes: 'Damp' }, { notes: 'Damp' }],
  ['property', ALDER_ID, { price: '1' }, { price: '1' }],
  ['rating', `${ALDER_ID}:${USER_ID}`, RATING, { ratings: { [USER_ID]: 2 } }],
  ['photo', buildHomeId(1), { propertyId: ALDER_ID }, { photos: [{ id: buildHomeId(1) }] }],
];

async function createSyncedRuntime() {
  const rating = buildRatings([ALDER_ID, USER_ID, 5], [LINDEN_ID, USER_ID, 4]);
  const { store, syncEngine, edit } = await createTestRuntime({
    records: buildRecords({ rating }),
  });
  await syncEngine.syncNow();
  const getHome = (propertyId) => selectSavedHome(propertyId)(store.getState());
  return { edit, getHome };
}

describe.each(ALDER_EDITS)('an edit of a %s record', (entity, key, fields, expectedFields) => {
  test('updates its home', async () => {
    const { edit, getHome } = await createSyncedRuntime();
    expect(getHome(ALDER_ID)).not.toMatchObject(expectedFields);

    edit(entity, key, fields);

    expect(getHome(ALDER_ID)).toMatchObject(expectedFields);
  });

  test('keeps the identity of another home', async () => {
    const { edit, getHome } = await createSyncedRuntime();
    const previousHome = getHome(LINDEN_ID);

    edit(entity, key, fields);

    expect(getHome(LINDEN_ID)).toBe(previousHome);
  });
});
