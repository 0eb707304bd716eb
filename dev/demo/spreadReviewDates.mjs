import Database from 'libsql';
import { createRandom } from './random.mjs';

const PERIOD_DAYS = 90;
const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
/** 12:00 to 22:00 in Tashkent. */
const REVIEW_HOURS_UTC = [7, 17];

/**
 * Spreads each restaurant's reviews over the 90 days before `now`, keeping their order, and
 * backdates the approvals and questionnaires that precede them. The server must be stopped.
 */
export function spreadReviewDates(databasePath, now) {
  const database = new Database(databasePath);
  const restaurants = database
    .prepare(
      `SELECT name, json_group_array(reviews.rowid ORDER BY reviews.rowid) AS reviewRowIds
       FROM restaurants JOIN reviews ON restaurant_id = restaurants.id
       GROUP BY restaurants.id`,
    )
    .all();
  const updateReview = database.prepare('UPDATE reviews SET created_at = ? WHERE rowid = ?');

  database.transaction(() => {
    for (const { name, reviewRowIds } of restaurants) {
      const random = createRandom(name);
      const rowIds = JSON.parse(reviewRowIds);
      const timestamps = rowIds.map(() => formatTimestamp(pickReviewTime(random, now))).sort();
      rowIds.forEach((rowId, index) => updateReview.run(timestamps[index], rowId));
    }
    database
      .prepare('UPDATE restaurants SET first_approved_at = ? WHERE first_approved_at IS NOT NULL')
      .run(formatTimestamp(now - PERIOD_DAYS * DAY_MS));
    database.exec(
      `UPDATE questionnaires SET created_at = first_review_at, first_activated_at = first_review_at
       FROM (SELECT questionnaire_id, min(created_at) AS first_review_at FROM reviews GROUP BY 1)
       WHERE questionnaire_id = questionnaires.id`,
    );
  })();
  database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  database.close();
}

function pickReviewTime(random, now) {
  const dayIndex = Math.floor(now / DAY_MS) - Math.floor(random.nextFloat(0, PERIOD_DAYS - 1));
  const time = dayIndex * DAY_MS + random.nextFloat(...REVIEW_HOURS_UTC) * HOUR_MS;
  return time < now ? time : time - DAY_MS;
}

/** The server compares timestamps as text, so this is exactly its format for a whole second. */
function formatTimestamp(time) {
  return new Date(time).toISOString().replace(/\.\d+Z$/, '+00:00');
}
