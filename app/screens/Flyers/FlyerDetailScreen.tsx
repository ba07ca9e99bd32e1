export function FlyerDetailScreen(): null {
  return null;
}
