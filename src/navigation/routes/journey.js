export const journeyRoutes = {};
