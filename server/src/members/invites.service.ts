import { Injectable } from '@nestjs/common';
import { v7 as uuidV7 } from 'uuid';

import { ApiError } from '../common/api-error.js';
import { DatabaseService } from '../database/database.service.js';
import { MailService } from '../mail/mail.service.js';
import { MAIL_TEMPLATES } from '../mail/mail.templates.js';
import { RateLimitService } from '../rate-limit/rate-limit.service.js';
import type { RecordMap } from '../records/record.schemas.js';
import { RecordsRepository } from '../records/records.repository.js';
import { ScopesRepository } from '../records/scopes.repository.js';
import { createServerRecord } from '../records/stored-record.js';
import { getActiveMemberFields } from '../records/user-fields.js';
import { UsersRepository } from '../users/users.repository.js';
import type { User } from '../users/users.schemas.js';
import type { InviteRequest, InviteResponse } from './members.schemas.js';
import { ProjectAccessService } from './project-access.service.js';

type Invite = RecordMap['membership'] & { email: string };

const PENDING_MEMBER_FIELDS = { userId: null, displayName: '', status: 'invited' } as const;

@Injectable()
export class InvitesService {
  constructor(
    private readonly access: ProjectAccessService,
    private readonly database: DatabaseService,
    private readonly mail: MailService,
    private readonly rateLimit: RateLimitService,
    private readonly records: RecordsRepository,
    private readonly scopes: ScopesRepository,
    private readonly users: UsersRepository,
  ) {}

  async createInvite(
    owner: User,
    projectId: string,
    { email, role }: InviteRequest,
  ): Promise<InviteResponse> {
    const invite = await this.database.runTransaction(async () => {
      await this.users.lockAddress(email);
      const { memberships } = await this.access.lockAsOwner(owner.id, projectId);
      const previous = memberships.find(({ values }) => values.email === email)?.values;
      if (previous?.status === 'active') {
        throw new ApiError('already_member', 'email belongs to a member of the project');
      }
      if (previous?.status === 'invited') {
        throw new ApiError('already_invited', 'email has a pending invite to the project');
      }

      const invitee = await this.users.findUserByEmail(email);
      if (invitee) await this.scopes.notifyUser(invitee.id);
      return this.saveInvite(owner, {
        id: previous?.id ?? uuidV7(),
        projectId,
        ...(invitee ? getActiveMemberFields(invitee) : PENDING_MEMBER_FIELDS),
        email,
        role,
        deleted: false,
      });
    });
    return this.sendInviteMail(owner, invite);
  }

  async resendInvite(owner: User, memberId: string): Promise<InviteResponse> {
    const invite = await this.database.runTransaction(async () => {
      const { values } = await this.access.lockMembership(owner.id, memberId);
      if (values.status !== 'invited' || !values.email) {
        throw new ApiError('invite_not_pending', `Membership ${memberId} is ${values.status}`);
      }
      return this.saveInvite(owner, { ...values, email: values.email });
    });
    return this.sendInviteMail(owner, invite);
  }

  private async saveInvite(owner: User, values: Omit<Invite, 'invitedAt'>): Promise<Invite> {
    await this.rateLimit.consumeQuota('RATE_LIMIT_INVITES_PER_USER', owner.id);
    await this.rateLimit.consumeQuota(
      'RATE_LIMIT_INVITES_PER_ADDRESS',
      `${values.projectId}:${values.email}`,
    );
    const invite = { ...values, invitedAt: new Date().toISOString() };
    await this.records.saveRecords([createServerRecord('membership', invite.projectId, invite)]);
    return invite;
  }

  private async sendInviteMail(owner: User, membership: Invite): Promise<InviteResponse> {
    const project = await this.records.getRecord('project', membership.projectId);
    const { locale } = (await this.users.findUserByEmail(membership.email)) ?? owner;
    const content = MAIL_TEMPLATES[locale].invite({
      sender: owner.displayName,
      project: project.values.name,
      canEdit: membership.role === 'editor',
    });
    return { membership, isMailSent: await this.mail.sendWithAppUrl(membership.email, content) };
  }
}
