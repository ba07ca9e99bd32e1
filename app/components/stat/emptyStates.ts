import type { Schemas } from '@/api/types';

export function hasNoSales({ current, previous }: Schemas['Comparison']): boolean {
  return [current.revenue, current.cost, previous.revenue, previous.cost].every((value) => Number(value) === 0);
}
