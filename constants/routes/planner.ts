export type PlannerRouteParams = { DayEditor: { date: string } };
