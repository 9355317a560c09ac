export type MakeRouteParams = { SavedItems: undefined };
