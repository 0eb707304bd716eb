/** The editor's steps in order, with the profile fields that each one edits. */
const FIELDS_BY_STEP = {
  about: ['name', 'categoryId', 'description', 'phone', 'serviceChargePercent'],
  address: ['cityId', 'district', 'address', 'lat', 'lng'],
  hours: ['hours'],
  photos: ['photos'],
};

/** What a submission needs. `lat` stands for the pin. */
const REQUIRED_FIELDS = ['name', 'categoryId', 'cityId', 'district', 'address', 'lat'];

/** What the steps need to count as completed. */
const PROGRESS_FIELDS = [...REQUIRED_FIELDS, 'hours', 'photos'];

export const EDITOR_STEPS = Object.keys(FIELDS_BY_STEP);

const isMissing = (value) => value === null || value.length === 0;

function findMissingField(profile, step) {
  return FIELDS_BY_STEP[step].find(
    (field) => PROGRESS_FIELDS.includes(field) && isMissing(profile[field]),
  );
}

export function listRequiredFields(step) {
  return FIELDS_BY_STEP[step].filter((field) => REQUIRED_FIELDS.includes(field));
}

/** Returns the steps that edit one of `fieldPaths`, such as `name` or `hours.mon`. */
export function listStepsOfFields(fieldPaths) {
  const fields = fieldPaths.map((path) => path.split(/[.[]/)[0]);
  return EDITOR_STEPS.filter((step) =>
    FIELDS_BY_STEP[step].some((field) => fields.includes(field)),
  );
}

export function findFirstStep(fieldPaths) {
  return listStepsOfFields(fieldPaths)[0];
}

export function listCompletedSteps(profile) {
  return EDITOR_STEPS.filter((step) => !findMissingField(profile, step));
}

export function hasRequiredFields(profile) {
  return REQUIRED_FIELDS.every((field) => !isMissing(profile[field]));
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
