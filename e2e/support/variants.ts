/** Returns the `values` that the comma-separated environment variable `variableName` lists, or all if it is unset. */
export function selectVariants<Value extends string | number>(variableName: string, values: readonly Value[]): Value[] {
  const names = process.env[variableName]?.split(',') ?? values.map(String);
  return names.map((name) => {
    const value = values.find((candidate) => String(candidate) === name);
    if (value === undefined) {
      throw new Error(`${variableName} contains "${name}"; the valid values are ${values.join(', ')}.`);
    }
    return value;
  });
}
