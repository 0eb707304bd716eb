-- Ids are 16-byte UUIDs. Timestamps are RFC 3339 text in UTC, which sorts chronologically.

CREATE TABLE users (
    id            BLOB PRIMARY KEY NOT NULL,
    email         TEXT NOT NULL UNIQUE,
    password_hash TEXT NOT NULL,
    role          TEXT NOT NULL CHECK (role IN ('manager', 'curator')),
    language      TEXT NOT NULL,
    created_at    TEXT NOT NULL
);

CREATE TABLE sessions (
    token_hash   BLOB PRIMARY KEY NOT NULL,
    user_id      BLOB NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at TEXT NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE verification_codes (
    email                TEXT NOT NULL,
    purpose              TEXT NOT NULL CHECK (purpose IN ('registration', 'password_reset')),
    code_hash            TEXT NOT NULL,
    language             TEXT NOT NULL,
    failed_attempt_count INTEGER NOT NULL,
    expires_at           TEXT NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE categories (
    id       TEXT PRIMARY KEY NOT NULL,
    position INTEGER NOT NULL UNIQUE,
    icon     TEXT NOT NULL,
    names    TEXT NOT NULL
);

CREATE TABLE cities (
    id       TEXT PRIMARY KEY NOT NULL,
    position INTEGER NOT NULL UNIQUE,
    lat      REAL NOT NULL,
    lng      REAL NOT NULL,
    names    TEXT NOT NULL
);

CREATE TABLE catalog_state (
    id              INTEGER PRIMARY KEY CHECK (id = 1),
    epoch           BLOB NOT NULL,
    change_sequence INTEGER NOT NULL
);
INSERT INTO catalog_state VALUES (1, randomblob(16), 0);

CREATE TABLE restaurants (
    id                     BLOB PRIMARY KEY NOT NULL,
    owner_id               BLOB NOT NULL REFERENCES users,
    status                 TEXT NOT NULL
        CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'hidden')),
    revision               INTEGER NOT NULL,
    change_sequence        INTEGER NOT NULL,
    rating_tenths          INTEGER NOT NULL,
    rating_count           INTEGER NOT NULL,
    rating_distribution    TEXT NOT NULL,
    item_count             INTEGER NOT NULL DEFAULT 0,
    estimated_byte_count   INTEGER NOT NULL DEFAULT 0,
    photo_count            INTEGER NOT NULL DEFAULT 0,
    photo_byte_count       INTEGER NOT NULL DEFAULT 0,
    name                   TEXT NOT NULL,
    category_id            TEXT REFERENCES categories,
    city_id                TEXT REFERENCES cities,
    district               TEXT,
    address                TEXT,
    lat                    REAL,
    lng                    REAL,
    phone                  TEXT,
    hours                  TEXT,
    photos                 TEXT NOT NULL,
    service_charge_percent INTEGER,
    description            TEXT,
    reject_reason          TEXT,
    hide_reason            TEXT,
    submitted_at           TEXT,
    first_approved_at      TEXT,
    created_at             TEXT NOT NULL,
    updated_at             TEXT NOT NULL
);
CREATE INDEX restaurants_by_owner ON restaurants (owner_id, created_at);
CREATE INDEX restaurants_by_change ON restaurants (change_sequence);
CREATE INDEX restaurants_by_rating ON restaurants (status, rating_tenths, rating_count, id);
CREATE INDEX restaurants_by_category
    ON restaurants (category_id, status, rating_tenths, rating_count, id);
CREATE INDEX restaurants_by_city ON restaurants (city_id, status, rating_tenths, rating_count, id);
CREATE INDEX restaurants_by_city_and_category
    ON restaurants (city_id, category_id, status, rating_tenths, rating_count, id);
-- Orders a city download and covers its totals.
CREATE INDEX restaurants_for_download ON restaurants
    (city_id, status, id, estimated_byte_count, photo_count, photo_byte_count);
CREATE INDEX restaurants_by_name ON restaurants (name, id);
CREATE INDEX restaurants_by_status_and_name ON restaurants (status, name, id);
CREATE INDEX restaurants_by_queue_order
    ON restaurants (status, first_approved_at IS NULL, submitted_at, id);

CREATE TABLE restaurant_tombstones (
    restaurant_id   BLOB PRIMARY KEY NOT NULL,
    change_sequence INTEGER NOT NULL UNIQUE
);

CREATE TABLE photos (
    id               BLOB PRIMARY KEY NOT NULL,
    owner_id         BLOB NOT NULL REFERENCES users,
    small_byte_count INTEGER NOT NULL,
    created_at       TEXT NOT NULL
);
CREATE INDEX photos_by_owner ON photos (owner_id, id);

CREATE TABLE restaurant_photos (
    restaurant_id BLOB NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    photo_id      BLOB NOT NULL REFERENCES photos,
    PRIMARY KEY (restaurant_id, photo_id)
) WITHOUT ROWID;
CREATE INDEX restaurant_photos_by_photo ON restaurant_photos (photo_id);

CREATE TABLE menu_sections (
    id            BLOB PRIMARY KEY NOT NULL,
    restaurant_id BLOB NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    title         TEXT NOT NULL,
    position      INTEGER NOT NULL
);
CREATE INDEX menu_sections_by_restaurant ON menu_sections (restaurant_id, position);

CREATE TABLE menu_items (
    id          BLOB PRIMARY KEY NOT NULL,
    section_id  BLOB NOT NULL REFERENCES menu_sections ON DELETE CASCADE,
    position    INTEGER NOT NULL,
    name        TEXT NOT NULL,
    price_uzs   INTEGER NOT NULL,
    available   BOOLEAN NOT NULL,
    weight      REAL,
    unit        TEXT CHECK (unit IN ('g', 'ml', 'pcs')),
    photo_id    BLOB REFERENCES photos ON DELETE SET NULL,
    description TEXT
);
CREATE INDEX menu_items_by_section ON menu_items (section_id, position);
CREATE INDEX menu_items_by_photo ON menu_items (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE table_codes (
    id            BLOB PRIMARY KEY NOT NULL,
    restaurant_id BLOB NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    position      INTEGER NOT NULL,
    label         TEXT NOT NULL,
    token         TEXT NOT NULL,
    created_at    TEXT NOT NULL,
    UNIQUE (restaurant_id, position),
    UNIQUE (restaurant_id, label),
    UNIQUE (restaurant_id, token)
);

CREATE TABLE questionnaires (
    id                 BLOB PRIMARY KEY NOT NULL,
    restaurant_id      BLOB NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    version            INTEGER NOT NULL,
    active             BOOLEAN NOT NULL,
    first_activated_at TEXT,
    created_at         TEXT NOT NULL,
    questions          TEXT NOT NULL,
    UNIQUE (restaurant_id, version)
);
CREATE UNIQUE INDEX questionnaires_active ON questionnaires (restaurant_id) WHERE active;

CREATE TABLE reviews (
    id               BLOB PRIMARY KEY NOT NULL,
    restaurant_id    BLOB NOT NULL REFERENCES restaurants ON DELETE CASCADE,
    table_id         BLOB REFERENCES table_codes ON DELETE SET NULL,
    table_label      TEXT,
    questionnaire_id BLOB REFERENCES questionnaires ON DELETE CASCADE,
    device_uid       BLOB NOT NULL,
    stars            INTEGER NOT NULL CHECK (stars BETWEEN 1 AND 5),
    status           TEXT NOT NULL CHECK (status IN ('visible', 'reported', 'hidden')),
    created_at       TEXT NOT NULL,
    moderated_at     TEXT,
    answers          TEXT NOT NULL,
    comment          TEXT
);
CREATE INDEX reviews_by_date ON reviews (created_at, id);
CREATE INDEX reviews_by_restaurant ON reviews (restaurant_id, created_at, id);
CREATE INDEX reviews_by_restaurant_and_status ON reviews (restaurant_id, status, created_at, id);
CREATE INDEX reviews_by_device ON reviews (device_uid, restaurant_id, created_at);
CREATE INDEX reviews_by_status ON reviews (status, created_at, id);
CREATE INDEX reviews_by_table ON reviews (table_id, created_at, id) WHERE table_id IS NOT NULL;
CREATE INDEX reviews_by_questionnaire ON reviews (questionnaire_id)
    WHERE questionnaire_id IS NOT NULL;
