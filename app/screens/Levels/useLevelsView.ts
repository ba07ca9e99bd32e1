import { useState } from 'react';
import type { PeriodSelection } from '@/format/periods';
import type { MainTabParams } from '@/navigation/routes';
import { DEPARTMENT_AND_GROUP, type LevelChoice } from './levelChoice';
import { getRowKey } from './levelRows';

type RouteParams = MainTabParams['Levels'];

export interface LevelsView {
  period: PeriodSelection;
  levels: LevelChoice;
  /** The second-level row that the route asks for, until it has been revealed. */
  requestedRowKey?: string;
}

function createView(params: RouteParams): LevelsView {
  if (!params) return { period: { mode: 'month' }, levels: DEPARTMENT_AND_GROUP };
  const { departmentCode, code } = params.group;
  return {
    period: params.period,
    levels: DEPARTMENT_AND_GROUP,
    requestedRowKey: getRowKey({ code: departmentCode }, { department_code: departmentCode, code }),
  };
}

/** The user's choice of period and levels. The tab stays mounted, so each new `params` object replaces it. */
export function useLevelsView(params: RouteParams): [LevelsView, (view: LevelsView) => void] {
  const [view, setView] = useState(() => createView(params));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setView(createView(params));
  }
  return [view, setView];
}
