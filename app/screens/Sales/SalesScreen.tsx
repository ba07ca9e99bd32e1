export function SalesScreen(): null {
  return null;
}
