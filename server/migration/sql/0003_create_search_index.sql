-- One row of search keys per restaurant. The server writes the rows, and creates missing or
-- outdated ones at start-up. Triggers keep search_index and the rating in step.
CREATE TABLE search_documents (
    id            INTEGER PRIMARY KEY,
    restaurant_id BLOB NOT NULL UNIQUE REFERENCES restaurants ON DELETE CASCADE,
    rules_version INTEGER NOT NULL,
    rating_tenths INTEGER NOT NULL,
    -- The rowid in search_index. FTS5 yields matches in rowid order, so they come best rated
    -- first without a sort, and a query stops reading when its page is full.
    sort_key      INTEGER NOT NULL UNIQUE AS ((50 - rating_tenths) << 32 | id) STORED,
    category_id   TEXT,
    city_id       TEXT,
    name_key      TEXT NOT NULL,
    -- The category's names and the district.
    details_key   TEXT NOT NULL,
    -- One line per menu item.
    item_keys     TEXT NOT NULL,
    -- 16 bytes per line of item_keys.
    item_ids      BLOB NOT NULL
);

CREATE VIRTUAL TABLE search_index USING fts5 (
    category_id, city_id, name_key, details_key, item_keys,
    content = search_documents, content_rowid = sort_key,
    tokenize = "ascii tokenchars '-'", detail = column, columnsize = 0, prefix = '1 2 3'
);

CREATE TRIGGER search_documents_after_insert AFTER INSERT ON search_documents BEGIN
    INSERT INTO search_index (rowid, category_id, city_id, name_key, details_key, item_keys)
    VALUES (new.sort_key, new.category_id, new.city_id, new.name_key, new.details_key, new.item_keys);
END;

CREATE TRIGGER search_documents_after_delete AFTER DELETE ON search_documents BEGIN
    INSERT INTO search_index (search_index, rowid, category_id, city_id, name_key, details_key, item_keys)
    VALUES ('delete', old.sort_key, old.category_id, old.city_id, old.name_key, old.details_key, old.item_keys);
END;

CREATE TRIGGER search_documents_after_update AFTER UPDATE ON search_documents BEGIN
    INSERT INTO search_index (search_index, rowid, category_id, city_id, name_key, details_key, item_keys)
    VALUES ('delete', old.sort_key, old.category_id, old.city_id, old.name_key, old.details_key, old.item_keys);
    INSERT INTO search_index (rowid, category_id, city_id, name_key, details_key, item_keys)
    VALUES (new.sort_key, new.category_id, new.city_id, new.name_key, new.details_key, new.item_keys);
END;

CREATE TRIGGER restaurants_after_rating_update AFTER UPDATE OF rating_tenths ON restaurants
WHEN new.rating_tenths != old.rating_tenths BEGIN
    UPDATE search_documents SET rating_tenths = new.rating_tenths WHERE restaurant_id = new.id;
END;
