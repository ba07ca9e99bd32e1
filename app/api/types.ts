import type { components, paths } from './schema';

export type Schemas = components['schemas'];

/** An exact decimal from the API, or null where a figure has no value. */
export type DecimalValue = string | number | null;

export type StatisticPath = Extract<keyof paths, '/home' | `/stats/${string}`>;

type Operation<Path extends StatisticPath> = paths[Path]['get'];

export type StatisticResponse<Path extends StatisticPath> =
  Operation<Path>['responses'][200]['content']['application/json'];

/** The query and path parameters of a statistic, in one object. */
export type StatisticParams<Path extends StatisticPath> = NonNullable<Operation<Path>['parameters']['query']> &
  (Operation<Path>['parameters'] extends { path: infer PathParams } ? PathParams : unknown);
