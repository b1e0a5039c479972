export const listingsRoutes = {};
