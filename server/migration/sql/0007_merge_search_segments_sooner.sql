-- Each change of a rating adds a segment to the index, and a query reads every segment.
-- FTS5's defaults are 4 and 16 segments per level.
INSERT INTO search_index (search_index, rank) VALUES ('automerge', 2), ('crisismerge', 4);
