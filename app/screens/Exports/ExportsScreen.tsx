export function ExportsScreen(): null {
  return null;
}
