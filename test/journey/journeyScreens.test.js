import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../support/renderApp';
import { buildPartner, PARTNER_ID } from '../support/users';
import { buildStarterRecords } from './fixtures';
import { pressButton, pressControl } from './interactions';

const HOME_ID = '00000000-0000-4000-8000-000000000101';
const FIRST_TITLE = 'Work out what you can afford';

const toggleTask = (name) => pressControl('checkbox', name);

/** Stage 1 with only its first task open. */
const buildAlmostDoneRecords = () => ({
  task: buildStarterRecords(({ stageIndex, title }) => stageIndex === 1 && title !== FIRST_TITLE, {
    done: true,
  }),
  stage: { 1: { status: 'in_progress' } },
});

describe('Home', () => {
  test('"Next step" opens the next task', async () => {
    await renderApp();

    await pressButton('Next step');

    expect(await screen.findByDisplayValue(FIRST_TITLE)).toBeOnTheScreen();
  });

  test('shows the price after tax and fees as the budget', async () => {
    await renderApp({ records: { budget: { current: { income: '90000', savings: '10000' } } } });

    expect(await screen.findByRole('button', { name: /Your budget/ })).toHaveTextContent(/£69,000/);
  });

  test("shows the partner's latest rating", async () => {
    const records = {
      property: {
        [HOME_ID]: {
          source: 'manual',
          address: '8 Linden Avenue',
          price: '335000',
          region: 'england',
        },
      },
      savedHome: { [HOME_ID]: { status: 'viewed' } },
      rating: {
        [`${HOME_ID}:${PARTNER_ID}`]: { propertyId: HOME_ID, userId: PARTNER_ID, value: 5 },
      },
    };

    await renderApp({ partner: buildPartner(), records });

    expect(await screen.findByText('Tom gave Linden Avenue 5 stars')).toBeOnTheScreen();
  });

  test('does not claim to be in sync while offline', async () => {
    const { setIsOnline } = await renderApp({ partner: buildPartner() });
    await screen.findByText('In sync with Tom');

    await setIsOnline(false);

    expect(screen.queryByText('In sync with Tom')).toBeNull();
  });

  test('celebrates a finished journey', async () => {
    await renderApp({ records: { task: buildStarterRecords(() => true, { done: true }) } });
    await flushUpdates();

    expect(await screen.findByText('The keys are yours')).toBeOnTheScreen();
  });

  test('points to an empty stage when no task is open', async () => {
    const task = {
      ...buildStarterRecords(() => true, { done: true }),
      ...buildStarterRecords(({ stageIndex }) => stageIndex === 5, { isDeleted: true }),
    };
    await renderApp({ records: { task } });

    await pressButton('Next step');

    expect(await screen.findByText('No tasks yet')).toBeOnTheScreen();
  });
});

describe('stage progress', () => {
  test('ticking the last task syncs the status and advances the current stage', async () => {
    const { api } = await renderApp({ path: '/stages/1', records: buildAlmostDoneRecords() });

    await toggleTask(FIRST_TITLE);

    await waitFor(() => expect(api.records.journey.current.currentStage).toBe(2));
    expect(api.records.stage[1].status).toBe('done');
  });

  test('unticking reopens the stage', async () => {
    const { api } = await renderApp({ path: '/stages/1', records: buildAlmostDoneRecords() });
    await toggleTask(FIRST_TITLE);
    await waitFor(() => expect(api.records.stage[1].status).toBe('done'));

    await toggleTask(FIRST_TITLE);

    await waitFor(() => expect(api.records.stage[1].status).toBe('in_progress'));
    expect(api.records.journey.current.currentStage).toBe(1);
  });

  test("a partner's tick that completes the stage advances it", async () => {
    const { api, emitSocketEvent } = await renderApp({ records: buildAlmostDoneRecords() });

    api.setRecord('task', 'starter.find_maximum', { done: true });
    await emitSocketEvent('journey.updated', {});

    expect(await screen.findByText('Stage 2 of 7')).toBeOnTheScreen();
  });

  test('the last tick of the journey opens the celebration on Home', async () => {
    const task = buildStarterRecords(({ title }) => title !== FIRST_TITLE, { done: true });
    const { services } = await renderApp({ path: '/stages/1', records: { task } });

    await toggleTask(FIRST_TITLE);

    expect(screen.getByText('Hello, Priya')).toBeOnTheScreen();
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('the buyer can move on with tasks still open', async () => {
    const { api } = await renderApp({ path: '/stages/1' });

    await pressButton('Move on to Mortgage');

    await waitFor(() => expect(api.records.journey.current.currentStage).toBe(2));
  });
});

describe('stage content', () => {
  test("explains the stage for the journey's region", async () => {
    await renderApp({ path: '/stages/6', user: { region: 'scotland' } });

    expect(
      await screen.findByText(/missives are concluded and you are legally bound/),
    ).toBeOnTheScreen();
  });

  test('the cash switch replaces the mortgage tasks', async () => {
    await renderApp({ path: '/journey' });

    await pressControl('switch', 'Buying without a mortgage');
    await pressButton(/2\. Mortgage/);

    expect(await screen.findByRole('checkbox', { name: /proof of funds/ })).toBeOnTheScreen();
  });
});

describe('editing tasks', () => {
  test('a task added offline survives a restart and syncs on reconnection', async () => {
    const { api, setIsOnline, restart } = await renderApp({ path: '/stages/3' });
    await setIsOnline(false);

    await pressButton('Add a task');
    fireEvent.changeText(screen.getByLabelText('Task'), '  Visit at night ');
    await pressButton('Save task');
    await restart();
    await screen.findByRole('checkbox', { name: 'Visit at night' });
    await setIsOnline(true);

    await waitFor(() =>
      expect(Object.values(api.records.task ?? {})).toEqual([
        expect.objectContaining({ title: 'Visit at night', stageIndex: 3 }),
      ]),
    );
  });

  test('an empty title is refused inline', async () => {
    await renderApp({ path: '/stages/1' });

    await pressButton('Add a task');
    await pressButton('Save task');

    expect(screen.getByText('Give the task a name.')).toBeOnTheScreen();
  });

  test('saving keeps a field that the partner changed while the sheet was open', async () => {
    const { api, emitSocketEvent } = await renderApp({ path: '/tasks/starter.find_maximum' });
    fireEvent.changeText(await screen.findByLabelText('Task'), 'Our limit');
    const dueAt = '2030-01-18T12:00:00.000Z';
    api.setRecord('task', 'starter.find_maximum', { dueAt });
    await emitSocketEvent('journey.updated', {});

    await pressButton('Save task');

    await waitFor(() =>
      expect(api.records.task['starter.find_maximum']).toEqual({ title: 'Our limit', dueAt }),
    );
  });

  test('a due date is saved as local noon', async () => {
    const { api } = await renderApp({ path: '/tasks/starter.find_maximum' });

    await pressButton('Due date, None');
    fireEvent(screen.getByTestId('datePicker'), 'change', new Date(2030, 6, 18, 23, 50));
    await pressButton('Save task');

    await waitFor(() =>
      expect(api.records.task?.['starter.find_maximum']).toEqual({
        dueAt: '2030-07-18T11:00:00.000Z',
      }),
    );
  });

  test('a deleted task returns with Undo', async () => {
    await renderApp({ path: '/tasks/starter.find_maximum' });
    await pressButton('Delete task');
    expect(screen.queryByRole('checkbox', { name: FIRST_TITLE })).toBeNull();

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: FIRST_TITLE })).toBeOnTheScreen();
  });
});
