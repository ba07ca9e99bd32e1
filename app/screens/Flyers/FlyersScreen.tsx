export function FlyersScreen(): null {
  return null;
}
