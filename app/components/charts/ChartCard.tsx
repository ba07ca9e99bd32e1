import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Chart, type ChartProps } from './Chart';
import { ChartLegend } from './ChartLegend';

interface Props extends ChartProps, PropsWithChildren {
  title: ReactNode;
  /** Defaults to the order of `series`. */
  legend?: ChartProps['series'];
}

/** A chart with its title and legend. `children` follow the chart inside the card. */
export function ChartCard({ title, legend, children, ...chart }: Props): ReactElement {
  return (
    <Card>
      <CardHeader title={title} accessory={<ChartLegend series={legend ?? chart.series} />} />
      <Chart {...chart} />
      {children}
    </Card>
  );
}
