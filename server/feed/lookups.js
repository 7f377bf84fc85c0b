export const indexed = (records) => new Map(records.map((record) => [record.id, record]));

export function lazy(compute) {
  let value;
  return () => (value ??= compute());
}
