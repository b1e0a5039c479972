import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

/** Gives a price after tax and fees of £337,500. */
export const BUDGET = {
  savings: '40000',
  income: '78000',
  monthlyCommitments: '250',
  ratePct: '4.5',
  legalFee: '1500',
  surveyFee: '600',
  movingCost: '900',
};

export const createId = (index) => `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export function buildListing(index, overrides) {
  return {
    id: createId(index),
    source: 'feed',
    isListed: true,
    address: `${index} Alder Road`,
    area: 'Cheadle',
    region: 'england',
    price: '325000',
    bedrooms: 3,
    type: 'house',
    ...overrides,
  };
}

export function buildPage(items, overrides) {
  return {
    items,
    nextCursor: null,
    currency: 'GBP',
    totalCount: items.length,
    isCountCapped: false,
    ...overrides,
  };
}

const AREAS = [
  { label: 'Stockport', region: 'england', currency: 'GBP', listingCount: 21 },
  { label: 'Dublin', region: 'ireland', currency: 'EUR', listingCount: 15 },
];

function suggestAreas({ params: { text } }) {
  const items = AREAS.filter(({ label }) => label.toLowerCase().startsWith(text.toLowerCase()));
  return { items, exactMatch: items.find(({ label }) => label.length === text.length) ?? null };
}

/** Opens `path` for a buyer with `BUDGET`, a feed of one listing and no alerts. */
export function renderListings({ path, records, handlers, ...options }) {
  return renderApp({
    ...options,
    path,
    records: { budget: { current: BUDGET }, ...records },
    handlers: {
      'GET /properties': () => buildPage([buildListing(1)]),
      'GET /properties/areas': suggestAreas,
      'GET /alerts': () => ({ items: [], maxActiveCount: 10 }),
      'GET /alerts/matches': () => ({ items: [], unseenCount: 0 }),
      ...handlers,
    },
  });
}

export const listRequests = (api, route) =>
  api.requests.filter((request) => request.route === route);

export const pressText = async (text) => fireEvent.press(await screen.findByText(text));

export const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
