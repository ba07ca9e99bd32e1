import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/config/theme';
import {
  buildAreaPath,
  buildBarsPath,
  buildLinePath,
  getCenterX,
  isBarSeries,
  type ChartSeries,
  type Plot,
  type Segment,
} from './geometry';

interface PointProps {
  plot: Plot;
  series: ChartSeries;
  index: number;
}

export function LinePoint({ plot, series, index }: PointProps): ReactElement | null {
  const { colors } = useTheme();
  const value = series.values[index] ?? null;
  if (value === null) return null;
  return <Circle cx={getCenterX(plot, index)} cy={plot.scale(Number(value))} r={4} fill={colors[series.color]} />;
}

function LineMarks({ plot, series }: Omit<PointProps, 'index'>): ReactElement {
  const color = useTheme().colors[series.color];
  const isDashed = series.type === 'dashed';
  const lastIndex = series.values.map((value) => value !== null).lastIndexOf(true);
  return (
    <G>
      {series.type === 'area' && <Path d={buildAreaPath(plot, series.values)} fill={color} opacity={0.16} />}
      <Path
        d={buildLinePath(plot, series.values)}
        fill="none"
        stroke={color}
        strokeWidth={isDashed ? 1.5 : 2.25}
        strokeLinecap="round"
        strokeDasharray={isDashed ? [3, 5] : undefined}
      />
      {!isDashed && <LinePoint plot={plot} series={series} index={lastIndex} />}
    </G>
  );
}

interface Props {
  plot: Plot;
  series: readonly ChartSeries[];
  /** One list for each bar series. */
  segments: Segment[][];
  isStacked: boolean;
}

/** The bars, with the lines over them. */
export function ChartMarks({ plot, series, segments, isStacked }: Props): ReactElement {
  const { colors } = useTheme();
  const barSeries = series.filter(isBarSeries);
  return (
    <G>
      {barSeries.map(({ label, color }, index) => (
        <Path
          key={label}
          d={buildBarsPath(plot, segments[index] ?? [], isStacked ? 0 : index, isStacked ? 1 : barSeries.length)}
          fill={colors[color]}
          testID={`bars-${label}`}
        />
      ))}
      {series
        .filter((item) => !isBarSeries(item))
        .map((item) => (
          <LineMarks key={item.label} plot={plot} series={item} />
        ))}
    </G>
  );
}
