export type FamilyRouteParams = { FamilySetup: undefined; Children: undefined };
