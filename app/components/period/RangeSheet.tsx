import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDays } from '@/format/calendar';
import { useFormat } from '@/format/FormatContext';
import { changeRange, MAX_PERIOD_DAYS, type DateRange } from '@/format/periods';
import { useToday } from '@/store/hooks';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { ListCard } from '../ListCard';
import { MenuRow } from '../MenuRow';
import { DatePickerDialog } from './DatePickerDialog';

interface Props {
  initialRange: DateRange;
  onApply(range: DateRange): void;
  onClose(): void;
}

export function RangeSheet({ initialRange, onApply, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [range, setRange] = useState(initialRange);
  const [editedEnd, setEditedEnd] = useState<keyof DateRange>('from');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <BottomSheet isVisible title={t('period.chooseRange')} onClose={onClose}>
      <ListCard>
        {(['from', 'to'] as const).map((end) => (
          <MenuRow
            key={end}
            icon={end === 'from' ? 'calendar-start' : 'calendar-end'}
            title={t(`period.${end}`)}
            caption={formatDate(range[end], 'full')}
            onPress={() => {
              setEditedEnd(end);
              setIsPickerOpen(true);
            }}
          />
        ))}
      </ListCard>
      <Footnote>{t('period.rangeLength', { count: countDays(range.from, range.to), limit: MAX_PERIOD_DAYS })}</Footnote>
      <Button label={t('period.showRange')} onPress={() => onApply(range)} />
      <DatePickerDialog
        isVisible={isPickerOpen}
        title={t(`period.${editedEnd}`)}
        value={range[editedEnd]}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(date) => {
          setIsPickerOpen(false);
          setRange(changeRange(range, editedEnd, date, today));
        }}
      />
    </BottomSheet>
  );
}
