import { createApprovedRestaurant, postReview, submitThroughApi } from './support/apiSteps.mjs';
import { openCuratorTab } from './support/curatorSteps.mjs';
import { openRestaurant, openRestaurantTab } from './support/dinerSteps.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getField } from './support/managerSteps.mjs';
import { clickButton, openSignedInArea } from './support/signedInArea.mjs';

async function openReviews(page, t, name) {
  await openRestaurant(page, name);
  await openRestaurantTab(page, t, 'reviews');
}

async function postReportedReview(backend, restaurant, comment) {
  const review = await postReview(backend, restaurant, { stars: 1, comment });
  await backend.diner.post(`/reviews/${review.id}/report`);
  return review;
}

async function hideReview(page, t, comment) {
  const card = page.getByText(comment, { exact: true }).locator('..');
  await clickButton(card, t('curator.actions.hide'));
  await expect(page.getByText(t('curator.reviewDone.hide'))).toBeVisible();
}

test('acceptance check 11: a hidden 1-star review leaves Reviews and the average', async ({
  backend,
  openApp,
  page,
  t,
}) => {
  const restaurant = await createApprovedRestaurant(backend, 'Zarafshon');
  await postReview(backend, restaurant, { stars: 5, comment: 'Excellent somsa' });
  const review = await postReportedReview(backend, restaurant, 'Buy followers here');
  await openApp({ loginName: 'curator' });
  await openReviews(page, t, restaurant.name);
  await expect(page.getByText(review.comment)).toBeVisible();
  await expect(page.getByText('3.0', { exact: true }).last()).toBeVisible();

  await page.reload();
  await openSignedInArea(page, t, 'curator');
  await openCuratorTab(page, t, 'reports');
  await hideReview(page, t, review.comment);

  await page.reload();
  await openReviews(page, t, restaurant.name);
  await expect(page.getByText('5.0', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('Excellent somsa')).toBeVisible();
  await expect(page.getByText(review.comment)).toBeHidden();
});

test('a submission arrives live in the open queue', async ({ backend, openAppAs, page, t }) => {
  await openAppAs('curator');
  await expect(page.getByText(t('curator.actions.approve')).first()).toBeVisible();

  await submitThroughApi(backend, 'Zarafshon');

  await expect(page.getByText('Zarafshon', { exact: true })).toBeVisible();
});

test('the reason for a rejection reaches the manager', async ({ backend, openAppAs, page, t }) => {
  const { id, name } = await submitThroughApi(backend, 'Zarafshon');
  await openAppAs('curator');

  await clickButton(page, `${t('curator.actions.reject')}: ${name}`);
  await getField(page, t('curator.reason.label')).fill('Wrong pin');
  await clickButton(page, t('curator.actions.reject'));

  await expect(page.getByText(t('curator.restaurantDone.reject', { name }))).toBeVisible();
  const manager = await backend.createClient('manager');
  expect(await manager.get(`/manager/restaurants/${id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'Wrong pin',
  });
});

test('the oldest of 200 reports is reached by scrolling and can be decided', async ({
  backend,
  openAppAs,
  page,
  t,
}) => {
  const restaurant = await createApprovedRestaurant(backend, 'Zarafshon');
  for (let index = 0; index < 200; index += 1) {
    await postReportedReview(backend, restaurant, `Spam ${index}`);
  }
  await openAppAs('curator');
  await openCuratorTab(page, t, 'reports');
  const oldestComment = page.getByText('Spam 0', { exact: true });

  await page.getByText('Spam 199').hover();
  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 10_000);
        return oldestComment.isVisible();
      },
      { timeout: 60_000 },
    )
    .toBe(true);
  await hideReview(page, t, 'Spam 0');

  await expect(oldestComment).toBeHidden();
  await expect(page.getByText('Spam 1', { exact: true })).toBeVisible();
});
