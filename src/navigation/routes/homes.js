export const homesRoutes = {};
