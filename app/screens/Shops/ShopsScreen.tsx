export function ShopsScreen(): null {
  return null;
}
