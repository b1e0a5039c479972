export const askRoutes = {};
