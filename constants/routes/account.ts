export type AccountRouteParams = { Welcome: undefined };
