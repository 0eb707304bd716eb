import { drawCroissant, drawNon, drawSamsa } from './bakery.mjs';
import { drawBerryCake, drawPaxlava } from './desserts.mjs';
import { drawCappuccino, drawGreenTea, drawLemonTea } from './drinks.mjs';
import { drawChuchvara, drawDolma, drawManti, drawTuxumBarak } from './dumplings.mjs';
import { drawBurger, drawFries, drawPizza } from './fastFood.mjs';
import { drawFriedFish, drawLula, drawQozonKabob, drawShashlik } from './grill.mjs';
import { drawBeshbarmak, drawKuksi, drawLagman, drawNorin, drawShivitOshi } from './noodles.mjs';
import { drawFerganaPlov, drawSamarkandPlov, drawWeddingPlov } from './plov.mjs';
import { drawAchichuk } from './salads.mjs';
import { drawMastava, drawShurpa } from './soups.mjs';

function defineDish(drawFood, vessel, ceramic, cloth) {
  return { drawFood, vessel, tableware: { ceramic, cloth } };
}

/** `drawFood(random)` draws what lies in the `vessel`. `tableware` is that of the menu photo. */
export const DISHES = {
  weddingPlov: defineDish(drawWeddingPlov, 'plate', 'pakhta', 'crimson'),
  ferganaPlov: defineDish(drawFerganaPlov, 'plate', 'rishtan', 'indigo'),
  samarkandPlov: defineDish(drawSamarkandPlov, 'plate', 'rishtan', 'crimson'),
  manti: defineDish(drawManti, 'plate', 'pakhta', 'emerald'),
  chuchvara: defineDish(drawChuchvara, 'bowl', 'rishtan', 'plum'),
  tuxumBarak: defineDish(drawTuxumBarak, 'plate', 'rishtan', 'crimson'),
  dolma: defineDish(drawDolma, 'plate', 'pakhta', 'saffron'),
  lagman: defineDish(drawLagman, 'bowl', 'pakhta', 'teal'),
  shivitOshi: defineDish(drawShivitOshi, 'plate', 'pakhta', 'saffron'),
  norin: defineDish(drawNorin, 'plate', 'pakhta', 'crimson'),
  beshbarmak: defineDish(drawBeshbarmak, 'plate', 'gijduvan', 'indigo'),
  kuksi: defineDish(drawKuksi, 'bowl', 'porcelain', 'indigo'),
  shurpa: defineDish(drawShurpa, 'bowl', 'pakhta', 'crimson'),
  mastava: defineDish(drawMastava, 'bowl', 'rishtan', 'indigo'),
  shashlik: defineDish(drawShashlik, 'plate', 'rishtan', 'indigo'),
  lula: defineDish(drawLula, 'plate', 'pakhta', 'emerald'),
  qozonKabob: defineDish(drawQozonKabob, 'plate', 'gijduvan', 'teal'),
  friedFish: defineDish(drawFriedFish, 'plate', 'rishtan', 'indigo'),
  achichuk: defineDish(drawAchichuk, 'plate', 'pakhta', 'emerald'),
  samsa: defineDish(drawSamsa, 'plate', 'pakhta', 'teal'),
  non: defineDish(drawNon, 'plate', 'rishtan', 'crimson'),
  croissant: defineDish(drawCroissant, 'plate', 'porcelain', 'teal'),
  paxlava: defineDish(drawPaxlava, 'plate', 'rishtan', 'plum'),
  berryCake: defineDish(drawBerryCake, 'plate', 'porcelain', 'teal'),
  greenTea: defineDish(drawGreenTea, 'tray', 'pakhta', 'crimson'),
  lemonTea: defineDish(drawLemonTea, 'bowl', 'pakhta', 'emerald'),
  cappuccino: defineDish(drawCappuccino, 'plate', 'rishtan', 'plum'),
  burger: defineDish(drawBurger, 'board', 'porcelain', 'teal'),
  fries: defineDish(drawFries, 'plate', 'porcelain', 'crimson'),
  pizza: defineDish(drawPizza, 'board', 'porcelain', 'emerald'),
};
