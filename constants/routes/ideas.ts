export type IdeasRouteParams = { IdeaDetail: { ideaId: string } };
