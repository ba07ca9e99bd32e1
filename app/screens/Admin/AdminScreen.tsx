export function AdminScreen(): null {
  return null;
}
