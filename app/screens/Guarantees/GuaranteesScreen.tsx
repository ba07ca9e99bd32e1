export function GuaranteesScreen(): null {
  return null;
}
