/** The editor's steps in order, with the profile fields that complete each. */
const FIELDS_BY_STEP = {
  about: ['name', 'categoryId'],
  address: ['cityId', 'district', 'address', 'lat'],
  hours: ['hours'],
  photos: ['photos'],
};

export const EDITOR_STEPS = Object.keys(FIELDS_BY_STEP);

/** Hours and photos are optional. */
const REQUIRED_STEPS = ['about', 'address'];

function findMissingField(profile, step) {
  return FIELDS_BY_STEP[step].find(
    (field) => profile[field] === null || profile[field].length === 0,
  );
}

export function listCompletedSteps(profile) {
  return EDITOR_STEPS.filter((step) => !findMissingField(profile, step));
}

export function hasRequiredFields(profile) {
  return REQUIRED_STEPS.every((step) => !findMissingField(profile, step));
}

export function isSubmittable(status) {
  return status === 'draft' || status === 'rejected';
}

/**
 * Returns what the manager should fill in next, or `null`. `name` is a profile field, and then
 * `step` is its editor step, or else `menu` or `tables`.
 * @returns {{name: string, step?: string} | null}
 */
export function findNextTask(restaurant) {
  if (restaurant.status === 'rejected' || restaurant.status === 'hidden') return null;
  if (restaurant.status === 'draft') {
    const step = EDITOR_STEPS.find((candidate) => findMissingField(restaurant, candidate));
    if (step) return { name: findMissingField(restaurant, step), step };
  }
  if (restaurant.itemCount === 0) return { name: 'menu' };
  if (restaurant.status !== 'draft' && restaurant.tableCount === 0) return { name: 'tables' };
  return null;
}

/** Tells whether saving `profile` takes `restaurant` out of the guide until its next approval. */
export function needsReapproval(restaurant, profile) {
  return (
    restaurant.status === 'approved' &&
    (profile.name !== restaurant.name || profile.address !== restaurant.address)
  );
}
