export const curatorRoutes = [];
