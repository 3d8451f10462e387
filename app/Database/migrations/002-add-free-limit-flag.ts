export const ADD_FREE_LIMIT_FLAG = `
ALTER TABLE projects ADD COLUMN is_beyond_free_limit INTEGER NOT NULL DEFAULT 0;
`;
