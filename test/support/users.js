export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const PARTNER_ID = '00000000-0000-4000-8000-000000000002';

export function buildUser(overrides) {
  return {
    id: USER_ID,
    email: 'priya@example.com',
    displayName: 'Priya',
    role: 'buyer',
    buyerType: 'first_time',
    region: 'england',
    firstPurchase: true,
    isOnboarded: true,
    createdAt: '2027-01-01T09:00:00Z',
    deletionRequestedAt: null,
    ...overrides,
  };
}

export const buildPartner = (overrides) =>
  buildUser({ id: PARTNER_ID, email: 'tom@example.com', displayName: 'Tom', ...overrides });
