import limits from '../constants/limits.json';
import { checkLength } from './fieldRules';
import { parsePrice, parseWeight } from './typedAmounts';

/** `item` is absent for a new one. */
export function buildItemFormValues(sectionId, item) {
  return {
    sectionId,
    name: item?.name ?? '',
    description: item?.description ?? '',
    priceUzs: String(item?.priceUzs ?? ''),
    // A fourth decimal keeps a stored 12.125 from being read as 12 125.
    weight: String(item?.weight ?? '').replace(/\.\d{3}$/, '$&0'),
    unit: item?.unit ?? 'g',
    photo: item?.photo ?? null,
    available: item?.available ?? true,
  };
}

const getViolation = (parseResult) => (parseResult.code ? parseResult : undefined);

export const ITEM_RULES = {
  name: checkLength(1, limits.itemNameMaxLength),
  description: checkLength(0, limits.itemDescriptionMaxLength),
  priceUzs(text) {
    const violation = getViolation(parsePrice(text));
    return violation?.code === 'invalid' ? { code: 'invalid_price' } : violation;
  },
  weight: (text, { unit }) => getViolation(parseWeight(text, unit)),
};

/** Converts form values that pass `ITEM_RULES` to the API's `ItemRequest`. */
export function buildItemRequest({ name, description, priceUzs, weight, unit, photo, available }) {
  return {
    name: name.trim(),
    description: description.trim() || null,
    ...parsePrice(priceUzs),
    ...parseWeight(weight, unit),
    photo,
    available,
  };
}
