export const SORTS = ['relevance', 'newest', 'popularity', 'title', 'author'] as const;
export type Sort = (typeof SORTS)[number];
