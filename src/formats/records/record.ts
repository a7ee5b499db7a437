import * as v from 'valibot';

export const UNREADABLE_REASONS = ['damaged', 'newer'] as const;
export type Unreadable = (typeof UNREADABLE_REASONS)[number];

export type Reading<Value> = { status: 'ok'; value: Value } | { status: Unreadable };

export interface RecordFormat<Value> {
  read(text: string): Reading<Value>;
  write(value: Value): string;
}

/** Several times the largest record that the app can write. */
export const MAX_RECORD_BYTES = 4_000_000;

export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

/** JSON that names its kind and version, so that a later release can migrate it and an earlier one leaves it alone. */
export function recordFormat<Value>(
  kind: string,
  version: number,
  schema: v.GenericSchema<unknown, Value>,
  toJson: (value: Value) => object,
): RecordFormat<Value> {
  const envelope = v.object({ record: v.literal(kind), version: v.pipe(v.number(), v.minValue(1)) });
  return {
    write: (value) => JSON.stringify({ record: kind, version, ...toJson(value) }),
    read(text) {
      const json = text.length > MAX_RECORD_BYTES ? undefined : parseJson(text);
      if (!v.is(envelope, json)) return { status: 'damaged' };
      if (json.version > version) return { status: 'newer' };
      const parsed = v.safeParse(schema, json, { abortEarly: true });
      return parsed.success ? { status: 'ok', value: parsed.output } : { status: 'damaged' };
    },
  };
}
