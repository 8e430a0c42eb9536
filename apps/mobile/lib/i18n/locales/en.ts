import account from './en/account.json';
import common from './en/common.json';
import counter from './en/counter.json';
import geo from './en/geo.json';
import handover from './en/handover.json';
import impact from './en/impact.json';
import money from './en/money.json';
import rescuing from './en/rescuing.json';
import reviews from './en/reviews.json';
import shops from './en/shops.json';

export default { common, rescuing, geo, handover, counter, reviews, impact, shops, account, money };
