/** A copy that lacks the fields whose value is `unwanted`. Those fields must be optional. */
export function without<Fields extends object>(unwanted: unknown, fields: Fields): Fields {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== unwanted)) as Fields;
}
