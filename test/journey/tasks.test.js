import { BUYER_TYPES, REGIONS } from '../../src/constants/profile';
import { buildStages } from '../../src/lib/journey';
import { STARTER_TEMPLATES } from '../../src/lib/journey/starterTemplates';
import starterTaskText from '../../src/locales/en/starterTasks.json';
import { listJourneyTasks } from './fixtures';

const listKeys = (journey, records) => listJourneyTasks(journey, records).map(({ key }) => key);

describe('starter templates', () => {
  test('have unique slugs that match the text entries', () => {
    const slugs = STARTER_TEMPLATES.map(({ slug }) => slug);

    expect(slugs.sort()).toEqual(Object.keys(starterTaskText).sort());
  });

  test.each(REGIONS)('give every profile in %s open tasks in all seven stages', (region) => {
    const journeys = BUYER_TYPES.flatMap((buyerType) =>
      [true, false].map((isCashPurchase) => ({ region, buyerType, isCashPurchase })),
    );

    const stages = journeys.flatMap((journey) => buildStages(listJourneyTasks(journey)));

    expect(stages.filter((stage) => stage.taskCount < 2 || stage.doneCount > 0)).toEqual([]);
  });

  test.each([
    ['england', 'starter.exchange_contracts'],
    ['wales', 'starter.exchange_contracts'],
    ['northern_ireland', 'starter.get_signed_acceptance'],
    ['scotland', 'starter.conclude_missives'],
    ['ireland', 'starter.get_countersigned_contract'],
  ])('include only the binding step of %s', (region, expectedKey) => {
    const bindingTasks = listJourneyTasks({ region }).filter(({ hint }) =>
      /legally bound/.test(hint),
    );

    expect(bindingTasks.map(({ key }) => key)).toEqual([expectedKey]);
  });

  test('put the full mortgage application after the search', () => {
    const task = listJourneyTasks().find(({ key }) => key === 'starter.apply_for_mortgage');

    expect(task.stageIndex).toBe(4);
  });

  test('add the sale for a mover', () => {
    const keys = listKeys({ buyerType: 'moving_up', firstPurchase: false });

    expect(keys).toEqual(
      expect.arrayContaining(['starter.list_current_home', 'starter.match_dates']),
    );
  });

  test('replace the mortgage with proof of funds for a downsizer', () => {
    const keys = listKeys({ buyerType: 'downsizing', firstPurchase: false });

    expect(keys).toContain('starter.prove_funds');
    expect(keys).not.toContain('starter.apply_for_mortgage');
  });

  test('restore the mortgage for a downsizer when isCashPurchase is false', () => {
    const keys = listKeys({ buyerType: 'downsizing', isCashPurchase: false });

    expect(keys).toContain('starter.apply_for_mortgage');
  });

  test('add landlord duties for an investor', () => {
    expect(listKeys({ buyerType: 'investor' })).toEqual(
      expect.arrayContaining(['starter.check_licensing', 'starter.protect_tenancy_deposit']),
    );
  });
});

describe('listTasks', () => {
  test('applies a partial record over its template', () => {
    const [task] = listJourneyTasks({}, { 'starter.find_maximum': { done: true, title: null } });

    expect(task).toMatchObject({
      title: 'Work out what you can afford',
      done: true,
      tool: 'afford',
    });
  });

  test('keeps an edited starter task when the region changes', () => {
    const keys = listKeys({ region: 'scotland' }, { 'starter.order_searches': { done: true } });

    expect(keys).toContain('starter.order_searches');
    expect(keys).not.toContain('starter.exchange_contracts');
  });

  test('omits a deleted starter task', () => {
    const keys = listKeys({}, { 'starter.find_maximum': { isDeleted: true } });

    expect(keys).not.toContain('starter.find_maximum');
  });

  test('appends custom tasks in creation order', () => {
    const records = {
      a: { stageIndex: 1, title: 'Second', createdAt: '2027-01-02T10:00:00.500000Z' },
      b: { stageIndex: 1, title: 'First', createdAt: '2027-01-02T10:00:00Z' },
    };

    expect(listKeys({}, records).slice(-2)).toEqual(['b', 'a']);
  });

  test('ignores the record of an unknown template', () => {
    expect(listKeys({}, { 'starter.future_template': { done: true } })).toEqual(listKeys());
  });
});
