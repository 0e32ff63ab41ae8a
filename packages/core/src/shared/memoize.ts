/** Builds each value once. For small, fixed sets of keys, such as zones and currencies. */
export function memoize<Value>(build: (key: string) => Value): (key: string) => Value {
  const built = new Map<string, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}
