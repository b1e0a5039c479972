export const PROFESSIONAL_ID = '00000000-0000-4000-8000-0000000000b1';

export function buildProfessional(overrides) {
  return {
    id: PROFESSIONAL_ID,
    displayName: 'Hannah Okafor',
    kind: 'lawyer',
    firm: 'Heaton Law',
    area: 'Stockport, SK4 3AB',
    bio: 'Conveyancing for first-time buyers.',
    feeNote: 'Fixed fee of £1,500',
    regulatorNumber: '123456',
    verified: true,
    isListed: true,
    ...overrides,
  };
}

export const buildEntry = (overrides) => buildProfessional({ distanceMetres: 1300, ...overrides });

export const buildPage = (overrides) => ({
  items: [buildEntry()],
  nextCursor: null,
  place: null,
  ...overrides,
});
