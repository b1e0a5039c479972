export const createFakeLocation = () => ({});
