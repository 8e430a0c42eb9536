import account from './ja/account.json';
import common from './ja/common.json';
import counter from './ja/counter.json';
import geo from './ja/geo.json';
import handover from './ja/handover.json';
import impact from './ja/impact.json';
import money from './ja/money.json';
import rescuing from './ja/rescuing.json';
import reviews from './ja/reviews.json';
import shops from './ja/shops.json';

export default { common, rescuing, geo, handover, counter, reviews, impact, shops, account, money };
