import type { en } from '../en';
import { admin } from './admin';
import { auth } from './auth';
import { cashDesks } from './cashDesks';
import { common } from './common';
import { csv } from './csv';
import { errors } from './errors';
import { exportFiles } from './exportFiles';
import { filters } from './filters';
import { flyers } from './flyers';
import { forecast } from './forecast';
import { guarantees } from './guarantees';
import { home } from './home';
import { inventory } from './inventory';
import { levels } from './levels';
import { measures } from './measures';
import { more } from './more';
import { period } from './period';
import { profitability } from './profitability';
import { sales } from './sales';
import { screens } from './screens';
import { settings } from './settings';
import { shops } from './shops';
import { states } from './states';
import { stock } from './stock';
import { table } from './table';

export const it: typeof en = {
  admin,
  auth,
  cashDesks,
  common,
  csv,
  errors,
  exportFiles,
  filters,
  flyers,
  forecast,
  guarantees,
  home,
  inventory,
  levels,
  measures,
  more,
  period,
  profitability,
  sales,
  screens,
  settings,
  shops,
  states,
  stock,
  table,
};
