import { decimal } from '../platform/http/shapes.js';
import { createAdjustments } from './adjustments.js';
import { createChains } from './chains.js';
import { ContractIndex } from './contract-index.js';
import { scheduleExpiries } from './expiry.js';
import { createRequests } from './requests.js';
import { optionRoutes } from './routes.js';
import { createSettlementPrices } from './settlement-prices.js';
import { createSettlement } from './settlement.js';

export * as models from './models.js';

export const settings = {
  RISK_FREE_RATE: decimal
    .refine((rate) => Number(rate) < 1)
    .default('0.04')
    .describe('the yearly rate behind the Greeks, as a fraction such as 0.04'),
};

export function create(context) {
  const { bus, market, corporate } = context;
  const index = new ContractIndex();
  const settlement = createSettlement(context);
  const fixPrices = createSettlementPrices(context);
  const service = { requests: createRequests(context), ...createChains(context, index) };
  const load = () => index.update(market.instruments.all());

  bus.subscribe('instruments', (instruments) => index.update(instruments));
  scheduleExpiries(context, { settlement, fixPrices });
  corporate.onAction(createAdjustments(context, { index, settlement, fixPrices }));

  return { service, routes: optionRoutes(service), start: load, resync: load };
}
