export type IdeasRouteParams = { IdeaDetail: { ideaId: string }; IdeaEditor: { ideaId?: string } };
