import {AppError} from './errors';

/** Groups `values` by key, preserving their order within and between groups. */
export const groupByKey = <T, K>(
  values: Iterable<T>,
  getKey: (value: T) => K,
): Map<K, T[]> => {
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

/** Returns the element of `records` with the given id, or throws `not_found`. */
export const getById = <T extends {id: number}>(
  records: T[],
  id: number,
): T => {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new AppError('not_found');
  }
  return record;
};
