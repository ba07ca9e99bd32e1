export function CashDesksScreen(): null {
  return null;
}
