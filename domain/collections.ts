/** Groups `values` by key, preserving their order within and between groups. */
export const groupByKey = <T, K>(values: Iterable<T>, getKey: (value: T) => K): Map<K, T[]> => {
  const groups = new Map<K, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) {
      group.push(value);
    } else {
      groups.set(key, [value]);
    }
  }
  return groups;
};
