import { ENERGY_RATINGS, formatFloorArea, isFieldApplicable, listUnknownFields } from '../homes';
import { divideAmount } from '../money';
import { createFieldCell, createMissingCell, createMoneyCell, joinRuleNames } from './cells';

const RANKED_ENERGY_RATINGS = Object.values(ENERGY_RATINGS).flat().sort();

function createPriceCell({ home, pricing }, context) {
  const cell = createMoneyCell(pricing.price, pricing.currency, context);
  return home.offerPrice === null ? cell : { ...cell, detail: context.t('compare:offer') };
}

function createCountCell(home, field) {
  return createFieldCell(home, field, (count) => ({ text: String(count), value: String(count) }));
}

function createChoiceCell(home, field, { t }) {
  return createFieldCell(home, field, (choice) => ({ text: t(`homes:${field}.${choice}`) }));
}

function createFloorAreaCell({ home }, { t }) {
  return createFieldCell(home, 'floorAreaSqm', (area) => ({
    text: formatFloorArea(area, t),
    value: area,
  }));
}

function createPricePerAreaCell({ home, pricing }, context) {
  return createFieldCell(home, 'floorAreaSqm', (area) =>
    createMoneyCell(divideAmount(pricing.price, area), pricing.currency, context),
  );
}

function createLeaseCell({ home }, { t }) {
  if (!isFieldApplicable(home, 'leaseYears')) return { text: t('compare:noLease'), tone: 'muted' };
  if (home.leaseYears === null) {
    return createMissingCell(listUnknownFields(home, ['tenure', 'leaseYears']));
  }
  return { text: t('homes:facts.years', { count: home.leaseYears }), value: `${home.leaseYears}` };
}

function createEnergyCell({ home, rules }) {
  return createFieldCell(home, 'energyRating', (rating) => ({
    text: rating,
    value: String(RANKED_ENERGY_RATINGS.indexOf(rating)),
    unit: rules.energyRatingName,
  }));
}

export function listHomeRows(entries, context) {
  const homes = entries.map(({ home }) => home);
  return [
    { key: 'price', best: 'lowest', createCell: createPriceCell },
    {
      key: 'region',
      isHidden: homes.every((home) => home.region === homes[0].region),
      createCell: ({ home }) => ({ text: context.t(`common:regions.${home.region}`) }),
    },
    {
      key: 'bedrooms',
      best: 'highest',
      createCell: ({ home }) => createCountCell(home, 'bedrooms'),
    },
    {
      key: 'bathrooms',
      best: 'highest',
      createCell: ({ home }) => createCountCell(home, 'bathrooms'),
    },
    { key: 'type', createCell: ({ home }) => createChoiceCell(home, 'type', context) },
    { key: 'floorArea', best: 'highest', createCell: createFloorAreaCell },
    { key: 'pricePerArea', best: 'lowest', createCell: createPricePerAreaCell },
    { key: 'tenure', createCell: ({ home }) => createChoiceCell(home, 'tenure', context) },
    {
      key: 'lease',
      // Beside a freehold, even the longest lease is not the best.
      best: homes.every((home) => isFieldApplicable(home, 'leaseYears')) ? 'highest' : undefined,
      createCell: createLeaseCell,
    },
    {
      key: 'energyRating',
      labelValues: { name: joinRuleNames(entries, 'energyRatingName') },
      best: 'lowest',
      createCell: createEnergyCell,
    },
  ];
}
