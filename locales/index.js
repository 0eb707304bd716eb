import * as en from './en';
import * as kaa from './kaa';
import * as ru from './ru';
import * as uz from './uz';

export const messages = { en: { ...en }, kaa: { ...kaa }, ru: { ...ru }, uz: { ...uz } };
