export const POSITION = { lat: 53.422, lng: -2.185 };

export const createFakeLocation = () => ({
  requestPosition: jest.fn(async () => ({ status: 'found', position: POSITION })),
});
