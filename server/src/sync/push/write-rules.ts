import type { Role } from '../../common/schemas.js';
import type { RecordMap, RecordType } from '../../records/record.schemas.js';
import { assignValues, type Stored, type StoredRecord } from '../../records/stored-record.js';
import { getOwnerFields } from '../../records/user-fields.js';
import type { User } from '../../users/users.schemas.js';
import { Rejection } from './change.js';
import { revertFields } from './merge.js';

interface WriteContext {
  user: User;
  role: Role;
  /** The project's memberships; loaded only when the push holds an instruction. */
  memberships: RecordMap['membership'][];
}

/** Returns the record to store, or throws a `Rejection`. `stored` is undefined on creation. */
type WriteRule<Target> = (
  merged: Target,
  stored: Target | undefined,
  context: WriteContext,
) => Target;

const IMMUTABLE_INSTRUCTION_FIELDS = [
  'fromName',
  'toName',
  'toId',
  'subject',
  'body',
  'issuedAt',
] as const;

/** A guest's typed name survives adoption; once a project is shared, the account's name is used. */
function getVerifiedName(typedName: string | null, { user, memberships }: WriteContext): string {
  const isShared = memberships.some(({ userId }) => userId !== null && userId !== user.id);
  return isShared || !typedName ? user.displayName : typedName;
}

const checkIssue: WriteRule<Stored<'instruction'>> = (merged, stored, context) => {
  const { values } = merged;
  if (values.deleted) throw new Rejection('instruction_immutable', 'deleted');
  if (stored) {
    const editedField = IMMUTABLE_INSTRUCTION_FIELDS.find(
      (field) => values[field] !== stored.values[field],
    );
    if (editedField) throw new Rejection('instruction_immutable', editedField);
    return merged;
  }
  // The recipient may have left while the sender was offline: the name stays, as free text.
  const isMember = context.memberships.some(
    ({ userId, status }) => userId === values.toId && status === 'active',
  );
  return assignValues(merged, {
    fromId: context.user.id,
    fromName: getVerifiedName(values.fromName, context),
    toId: isMember ? values.toId : null,
  });
};

const checkReceipt: WriteRule<Stored<'instruction'>> = (merged, stored, context) => {
  if (stored?.values.receivedAt) {
    return revertFields(merged, stored, ['receivedAt', 'receiptRecordedBy']);
  }

  const { toId, receivedAt, receiptRecordedBy } = merged.values;
  if (receivedAt && toId && toId !== context.user.id) {
    throw new Rejection('forbidden', 'receivedAt');
  }
  return assignValues(merged, {
    receiptRecordedBy: receivedAt && !toId ? getVerifiedName(receiptRecordedBy, context) : null,
  });
};

const checkWithdrawal: WriteRule<Stored<'instruction'>> = (merged, stored, { user }) => {
  if (stored?.values.withdrawnAt) return revertFields(merged, stored, ['withdrawnAt']);
  if (merged.values.withdrawnAt && merged.values.fromId !== user.id) {
    throw new Rejection('forbidden', 'withdrawnAt');
  }
  return merged;
};

const WRITE_RULES: { [Type in RecordType]?: WriteRule<Stored<Type>> } = {
  project: (merged, stored, { user, role }) => {
    if (!stored) return assignValues(merged, getOwnerFields(user));
    if (role === 'owner') return merged;
    if (merged.values.deleted !== stored.values.deleted) {
      throw new Rejection('forbidden', 'deleted');
    }
    return revertFields(merged, stored, ['deleted']);
  },
  membership: () => {
    throw new Rejection('forbidden');
  },
  dailyReport: (merged, stored, { user }) =>
    stored ? merged : assignValues(merged, { authorId: user.id }),
  instruction: (merged, stored, context) => {
    const issued = checkIssue(merged, stored, context);
    return checkWithdrawal(checkReceipt(issued, stored, context), stored, context);
  },
  textConflict: (merged, stored) => {
    if (!stored) throw new Rejection('forbidden');
    return merged;
  },
};

/** Applies what a record type demands beyond the role table and the field merge. */
export const applyWriteRule: WriteRule<StoredRecord> = (merged, stored, context) => {
  const rule = WRITE_RULES[merged.type] as WriteRule<StoredRecord> | undefined;
  return rule ? rule(merged, stored, context) : merged;
};
