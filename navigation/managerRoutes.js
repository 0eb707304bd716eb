export const managerRoutes = [];
