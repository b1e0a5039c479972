export const professionalsRoutes = {};

export const profileRoutes = {};
