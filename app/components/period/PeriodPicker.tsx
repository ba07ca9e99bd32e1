import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getEndDate, YESTERDAY, type PeriodMode, type PeriodSelection } from '@/format/periods';
import { useToday } from '@/store/hooks';
import { PillTabs } from '../PillTabs';
import { PeriodStepper, type PeriodStepperProps } from './PeriodStepper';
import { RangeSheet } from './RangeSheet';

const PERIOD_PRESETS = {
  today: { mode: 'day' },
  yesterday: { mode: 'day', to: YESTERDAY },
  sevenDays: { mode: 'rolling_week' },
  rollingWeek: { mode: 'rolling_week' },
  fixedWeek: { mode: 'fixed_week' },
  week: { mode: 'fixed_week' },
  month: { mode: 'month' },
  year: { mode: 'year' },
} satisfies Record<string, { mode: PeriodMode; to?: string }>;

type PresetName = keyof typeof PERIOD_PRESETS;

const DEFAULT_PRESETS: PresetName[] = ['today', 'yesterday', 'sevenDays', 'month', 'year'];

interface Props extends PeriodStepperProps {
  presets?: readonly PresetName[];
  hasFreeRange?: boolean;
}

/** A mode's pill stays active for past periods, but "Today" and "Yesterday" name one date each. */
function matchesPreset(selection: PeriodSelection, preset: { mode: PeriodMode; to?: string }): boolean {
  return 'mode' in selection && selection.mode === preset.mode && (preset.mode !== 'day' || selection.to === preset.to);
}

/** Preset pills, a free range, and the stepper. */
export function PeriodPicker({ presets = DEFAULT_PRESETS, hasFreeRange = true, ...stepper }: Props): ReactElement {
  const { selection, onChange, resolved } = stepper;
  const { t } = useTranslation();
  const endDate = getEndDate(selection, useToday());
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const activePreset = presets.find((name) => matchesPreset(selection, PERIOD_PRESETS[name]));
  const presetOptions = presets.map((name) => ({ value: name, label: t(`period.presets.${name}`) }));
  const rangeOption = { value: 'range', label: t('period.chooseRange'), icon: 'calendar-range' } as const;

  return (
    <View>
      <PillTabs<PresetName | 'range'>
        options={hasFreeRange ? [...presetOptions, rangeOption] : presetOptions}
        value={activePreset ?? 'range'}
        onChange={(name) => (name === 'range' ? setIsRangeOpen(true) : onChange(PERIOD_PRESETS[name]))}
      />
      <PeriodStepper {...stepper} />
      {isRangeOpen && (
        <RangeSheet
          initialRange={resolved?.period ?? { from: endDate, to: endDate }}
          onClose={() => setIsRangeOpen(false)}
          onApply={(range) => {
            setIsRangeOpen(false);
            onChange(range);
          }}
        />
      )}
    </View>
  );
}
