import Big from 'big.js';
import { divideMoney, multiplyMoney, roundMoney, subtractMoney, sumMoney } from './money.js';

export const hasRunningCosts = (company) => Boolean(company?.mpg && company.fuel_price);

/**
 * What a trip leaves the company after its costs, and the rate per loaded mile at which that is nothing.
 * With a line haul, that is the revenue and a hired driver's pay is a cost. Without one, an owner's pay is the revenue.
 * Null without the company's fuel figures, without miles, or when a hired driver's trip has no line haul.
 */
export function tripProfit(trip, company, { isOwnerDriving }) {
  const miles = trip.loaded_miles + trip.empty_miles;
  const revenue = isOwnerDriving ? ownerRevenue(trip) : trip.line_haul;
  if (!hasRunningCosts(company) || miles === 0 || !revenue) return null;

  const fuel = roundMoney(Big(company.fuel_price).times(miles).div(company.mpg));
  const other = multiplyMoney(company.other_cost_per_mile ?? 0, miles);
  const driver_pay = isOwnerDriving ? '0.00' : trip.total_pay;
  const costs = sumMoney([fuel, other, driver_pay]);
  return {
    miles,
    revenue,
    fuel,
    other,
    driver_pay,
    profit: subtractMoney(revenue, costs),
    break_even_rate: trip.loaded_miles > 0 ? divideMoney(costs, trip.loaded_miles) : null,
  };
}

// An owner on a percentage is leased to a carrier, which keeps the rest of the line haul.
const ownerRevenue = (trip) => (trip.rate_type === 'percent' ? trip.total_pay : (trip.line_haul ?? trip.total_pay));
