import type { RecordMap, RecordType } from './records';

export type RecordFields<Type extends RecordType> = Partial<Omit<RecordMap[Type], 'id'>>;

/** One edit of one record. A change to an unknown `id` creates the record. */
export type Change<Types extends RecordType = RecordType> = {
  [Type in Types]: { type: Type; id: string; fields: RecordFields<Type> };
}[Types];

export type TypedRecord<Types extends RecordType = RecordType> = {
  [Type in Types]: { type: Type; record: RecordMap[Type] };
}[Types];
