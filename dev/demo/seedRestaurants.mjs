import { buildMenu } from './buildMenu.mjs';
import { buildReviews } from './buildReviews.mjs';
import { DEMO_RESTAURANTS } from './content/restaurants.mjs';
import { memoizeByArguments } from './memoize.mjs';

const WORKER_COUNT = 3;

/**
 * Creates every demo restaurant through the HTTP API, and returns the tables of the approved ones
 * as `[{restaurantName, label, url}]`. `clients` has an API client per test login, and `diner`.
 */
export async function seedRestaurants({ clients, renderPhoto, onProgress }) {
  // The restaurants of one owner share the photo of a dish.
  const uploadPhoto = memoizeByArguments(async (ownerName, scene) => {
    const { id } = await clients[ownerName].post('/manager/photos', await renderPhoto(scene));
    return id;
  });

  // Drafts are created sequentially because a dashboard lists them in creation order.
  const jobs = [];
  for (const restaurant of DEMO_RESTAURANTS) {
    const owner = clients[restaurant.owner];
    const { id } = await owner.post('/manager/restaurants', { name: restaurant.profile.name });
    jobs.push({
      id,
      restaurant,
      owner,
      curator: clients.curator,
      diner: clients.diner,
      uploadPhoto,
    });
  }

  const queue = [...jobs];
  const tablesById = new Map();
  async function runWorker() {
    while (queue.length > 0) {
      const job = queue.shift();
      tablesById.set(job.id, await seedRestaurant(job));
      const { name } = job.restaurant.profile;
      onProgress?.({ name, completedCount: tablesById.size, totalCount: jobs.length });
    }
  }
  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));

  return jobs
    .filter(({ restaurant }) => restaurant.status === 'approved')
    .flatMap(({ id, restaurant }) =>
      tablesById
        .get(id)
        .map(({ label, url }) => ({ restaurantName: restaurant.profile.name, label, url })),
    );
}

/** Fills in a draft, moves it to its final status and returns its tables. */
async function seedRestaurant(job) {
  const { id, restaurant, owner, curator } = job;
  const { status, statusReason: reason } = restaurant;
  await seedProfile(job);
  await seedMenu(job);
  const tables = await seedTables(job);
  const questionnaires = await seedQuestionnaires(job);
  if (status === 'draft') return tables;

  const { revision } = await owner.post(`/manager/restaurants/${id}/submit`);
  if (status === 'rejected') await curator.post(`/curator/restaurants/${id}/reject`, { reason });
  if (status === 'approved' || status === 'hidden') {
    await curator.post(`/curator/restaurants/${id}/approve`, { revision });
    await seedReviews(job, tables, questionnaires);
  }
  if (status === 'hidden') await curator.post(`/curator/restaurants/${id}/hide`, { reason });
  return tables;
}

async function seedProfile({ id, restaurant, owner, uploadPhoto }) {
  const photos = [];
  for (const [layout, ...dishes] of restaurant.gallery) {
    photos.push(await uploadPhoto(restaurant.owner, { layout, dishes, ...restaurant.tableware }));
  }
  await owner.put(`/manager/restaurants/${id}`, { ...restaurant.profile, photos });
}

async function seedMenu({ id, restaurant, owner, uploadPhoto }) {
  for (const { title, items } of buildMenu(restaurant)) {
    const section = await owner.post(`/manager/restaurants/${id}/sections`, { title });
    for (const { scene, ...item } of items) {
      const photo = scene && (await uploadPhoto(restaurant.owner, scene));
      await owner.post(`/manager/sections/${section.id}/items`, { ...item, photo });
    }
  }
}

async function seedTables({ id, restaurant, owner }) {
  if (restaurant.tableCount === 0) return [];
  const labels = Array.from({ length: restaurant.tableCount }, (_, index) => `T${index + 1}`);
  return (await owner.post(`/manager/restaurants/${id}/tables`, { labels })).items;
}

async function seedQuestionnaires({ id, restaurant, owner }) {
  const questionnaires = [];
  for (const questions of restaurant.questionnaireVersions) {
    const questionnaire = await owner.post(`/manager/restaurants/${id}/questionnaires`, {
      questions,
    });
    await owner.post(`/manager/questionnaires/${questionnaire.id}/activate`);
    questionnaires.push(questionnaire);
  }
  return questionnaires;
}

async function seedReviews({ id, restaurant, diner, curator }, tables, questionnaires) {
  for (const { status, ...review } of buildReviews(restaurant, tables, questionnaires)) {
    const reviewId = crypto.randomUUID();
    await diner.post('/reviews', {
      ...review,
      id: reviewId,
      restaurantId: id,
      deviceUid: crypto.randomUUID(),
    });
    if (status !== 'visible') await diner.post(`/reviews/${reviewId}/report`);
    if (status === 'hidden') await curator.post(`/curator/reviews/${reviewId}/hide`);
  }
}
