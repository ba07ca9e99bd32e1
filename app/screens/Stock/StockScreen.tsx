export function StockScreen(): null {
  return null;
}
