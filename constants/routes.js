/** The first screen of each role's signed-in area. */
export const HOME_ROUTE_BY_ROLE = { manager: 'Dashboard', curator: 'CuratorQueue' };
