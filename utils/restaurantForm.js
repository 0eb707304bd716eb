// The Restaurant Editor's form values: a `RestaurantRequest` whose typed fields are raw text.
import limits from '../constants/limits.json';
import { checkLength } from './fieldRules';
import { formatPhone } from './format';
import { hasOverlap } from './hoursEditing';
import { listRequiredFields } from './restaurantSetup';

/** A label such as `tel:`, and the trunk prefix 8 if it stands apart: 88 is an operator code. */
const PHONE_LEAD_PATTERN = /^[^\d+]*(8\D)?/;

/** Returns `+998` and nine digits, or `null` when `text` is not a number in Uzbekistan. */
export function parsePhone(text) {
  const compactText = text.replace(PHONE_LEAD_PATTERN, '').replace(/[^\p{L}\p{N}+]/gu, '');
  const match = compactText.match(/^(?:0|998|00998|\+998)?(\d{9})$/);
  return match && `+998${match[1]}`;
}

/** Returns `null` unless `text` is a whole number within the limit, with or without `%`. */
export function parseServiceCharge(text) {
  const match = text.trim().match(/^(\d+)(?:[.,]0)?\s*%?$/);
  return match && Number(match[1]) <= limits.serviceChargeMaxPercent ? Number(match[1]) : null;
}

const checkOptionalText = (parseText, violation) => (text) =>
  text.trim() !== '' && parseText(text) === null ? violation : undefined;

const RULE_BY_FIELD = {
  name: checkLength(limits.restaurantNameMinLength, limits.restaurantNameMaxLength),
  description: checkLength(0, limits.restaurantDescriptionMaxLength),
  phone: checkOptionalText(parsePhone, { code: 'invalid_phone' }),
  serviceChargePercent: checkOptionalText(parseServiceCharge, {
    code: 'invalid_percent',
    limit: limits.serviceChargeMaxPercent,
  }),
  district: checkLength(0, limits.districtMaxLength),
  address: checkLength(0, limits.addressMaxLength),
  hours: (hours) =>
    Object.values(hours ?? {}).some(hasOverlap) ? { code: 'overlapping' } : undefined,
};

/** Returns the values of an empty form when `restaurant` is undefined. */
export function buildFormValues(restaurant = {}) {
  return {
    name: restaurant.name ?? '',
    categoryId: restaurant.categoryId ?? null,
    description: restaurant.description ?? '',
    phone: formatPhone(restaurant.phone ?? ''),
    serviceChargePercent: String(restaurant.serviceChargePercent ?? ''),
    cityId: restaurant.cityId ?? null,
    district: restaurant.district ?? '',
    address: restaurant.address ?? '',
    lat: restaurant.lat ?? null,
    lng: restaurant.lng ?? null,
    hours: restaurant.hours ?? null,
    photos: restaurant.photos ?? [],
  };
}

export function buildProfile(values) {
  return {
    ...values,
    name: values.name.trim(),
    description: values.description.trim() || null,
    phone: parsePhone(values.phone),
    serviceChargePercent: parseServiceCharge(values.serviceChargePercent),
    district: values.district.trim() || null,
    address: values.address.trim() || null,
  };
}

/**
 * Checks every value's format, and the presence of the required fields of `requiredSteps`.
 * @returns {{field: string, code: string, limit?: number}[]}
 */
export function listViolations(values, requiredSteps) {
  const profile = buildProfile(values);
  const missingFields = requiredSteps
    .flatMap(listRequiredFields)
    .filter((field) => profile[field] === null);
  return [
    ...missingFields.map((field) => ({ field, code: 'required' })),
    ...Object.entries(RULE_BY_FIELD)
      .map(([field, checkValue]) => ({ field, ...checkValue(values[field]) }))
      .filter((violation) => violation.code),
  ];
}
