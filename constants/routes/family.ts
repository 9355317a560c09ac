export type FamilyRouteParams = {
  FamilySetup: undefined;
  FamilyDetails: undefined;
  Children: undefined;
  /** Adds a child when `childId` is absent. */
  ChildEditor: { childId?: string };
};
