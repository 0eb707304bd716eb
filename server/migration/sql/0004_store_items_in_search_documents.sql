-- Start-up fills the table again.
DELETE FROM search_documents;

-- One JSON array [name, price_uzs] per line of item_keys, so that a search reads no menu_items row.
ALTER TABLE search_documents ADD COLUMN item_values TEXT NOT NULL DEFAULT '';
