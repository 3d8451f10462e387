import type { DependencyType, IndustryPreset } from '@Types/records';

export interface TaskPlan {
  name: string;
  durationDays: number;
  /** The duration in the baseline, where it has changed since. */
  baselineDays?: number;
  workType?: string;
  crew?: string;
  /** The dependency on the task above, or on the task named `from`. The default is FS. */
  dependency?: { from?: string; type?: DependencyType; lagDays?: number };
}

export interface SitePlan {
  name: string;
  industryPreset: IndustryPreset;
  /** Working days between the site's start and today. */
  elapsedDays: number;
  /** Working days by which the reported progress lags the schedule. */
  progressLagDays: number;
  phases: { name: string; group: string; tasks: TaskPlan[] }[];
  instructions: { toName: string; subject: string; body: string; isReceived: boolean }[];
  todos: string[];
  memo: string;
}

const EARTHWORKS = { workType: 'Earthworks', crew: 'Earthworks crew' };
const CARPENTRY = { workType: 'Carpentry', crew: 'Carpentry crew' };
const REBAR = { workType: 'Rebar', crew: 'Rebar crew' };
const PLUMBING = { workType: 'Plumbing', crew: 'Plumbing crew' };
const CONCRETE = { workType: 'Concrete', crew: 'Concrete crew' };
const STEEL = { workType: 'Steel', crew: 'Steel crew' };
const ELECTRICAL = { workType: 'Electrical', crew: 'Electrical crew' };
const FINISHES = { workType: 'Finishes', crew: 'Finishing crew' };

export const SITE_PLANS: SitePlan[] = [
  {
    name: 'Riverside Clinic',
    industryPreset: 'building',
    elapsedDays: 17,
    progressLagDays: 4,
    phases: [
      {
        name: 'Site preparation',
        group: 'Structure',
        tasks: [
          { name: 'Hoarding and site office', durationDays: 3, ...CARPENTRY },
          { name: 'Excavation', durationDays: 4, baselineDays: 3, ...EARTHWORKS },
        ],
      },
      {
        name: 'Foundation',
        group: 'Structure',
        tasks: [
          { name: 'Formwork', durationDays: 3, ...CARPENTRY },
          { name: 'Rebar', durationDays: 6, baselineDays: 5, ...REBAR },
          { name: 'Underslab drains', durationDays: 4, ...PLUMBING, dependency: { lagDays: -1 } },
          { name: 'Pour slab', durationDays: 3, ...CONCRETE },
          { name: 'Slab inspection', durationDays: 0 },
        ],
      },
      {
        name: 'Frame and envelope',
        group: 'Structure',
        tasks: [
          { name: 'Steel frame', durationDays: 10, ...STEEL },
          { name: 'Roof deck', durationDays: 5, ...STEEL },
          { name: 'Cladding and windows', durationDays: 9, ...CARPENTRY },
        ],
      },
      {
        name: 'Fit-out',
        group: 'Interior',
        tasks: [
          { name: 'Wiring', durationDays: 7, ...ELECTRICAL, dependency: { from: 'Roof deck' } },
          {
            name: 'Pipework',
            durationDays: 6,
            ...PLUMBING,
            dependency: { type: 'SS', lagDays: 2 },
          },
          { name: 'Partitions and ceilings', durationDays: 8, ...CARPENTRY },
          { name: 'Paint and flooring', durationDays: 7, ...FINISHES },
          { name: 'Handover', durationDays: 0 },
        ],
      },
    ],
    instructions: [
      {
        toName: 'Earthworks crew',
        subject: 'Cover the spoil heap',
        body: 'Sheet it and weigh the edges down before you leave.',
        isReceived: true,
      },
      {
        toName: 'Rebar crew',
        subject: 'Add spacers, grid C',
        body: 'Cover is short between C2 and C5. It needs 60 mm.',
        isReceived: false,
      },
    ],
    todos: ['Book the concrete pump', 'Send the crane lift plan', 'Order anchor bolts'],
    memo: 'No deliveries at gate A between 8:00 and 8:45: school run.',
  },
  {
    name: 'Oak Street House',
    industryPreset: 'renovation',
    elapsedDays: 24,
    progressLagDays: 1,
    phases: [
      {
        name: 'Strip-out and structure',
        group: 'Ground floor',
        tasks: [
          { name: 'Strip-out', durationDays: 5, ...CARPENTRY },
          { name: 'New lintel', durationDays: 3, ...STEEL },
          { name: 'Rewiring', durationDays: 7, ...ELECTRICAL },
        ],
      },
      {
        name: 'Interior',
        group: 'Kitchen',
        tasks: [
          { name: 'Plasterboard', durationDays: 9, ...FINISHES },
          { name: 'Kitchen units', durationDays: 6, ...CARPENTRY, dependency: { lagDays: -2 } },
          { name: 'Sink and boiler', durationDays: 3, ...PLUMBING, dependency: { type: 'FF' } },
          { name: 'Decorating', durationDays: 6, ...FINISHES },
          { name: 'Handover', durationDays: 0 },
        ],
      },
    ],
    instructions: [
      {
        toName: 'Carpentry crew',
        subject: 'Protect the stair treads',
        body: 'The oak treads stay. Board them before the units come in.',
        isReceived: true,
      },
    ],
    todos: ['Confirm the worktop colour'],
    memo: 'The stopcock is under the front step.',
  },
  {
    name: 'Route 9 Culvert',
    industryPreset: 'civil',
    elapsedDays: 8,
    progressLagDays: 0,
    phases: [
      {
        name: 'Temporary works',
        group: 'Upstream',
        tasks: [
          { name: 'Traffic diversion', durationDays: 3, ...EARTHWORKS },
          { name: 'Sheet piling', durationDays: 10, ...STEEL },
          { name: 'Excavation', durationDays: 8, ...EARTHWORKS },
        ],
      },
      {
        name: 'Culvert',
        group: 'Downstream',
        tasks: [
          { name: 'Base rebar', durationDays: 7, ...REBAR },
          { name: 'Base, walls and deck', durationDays: 20, ...CONCRETE },
          { name: 'Backfill and paving', durationDays: 12, ...EARTHWORKS },
          { name: 'Road reopens', durationDays: 0 },
        ],
      },
    ],
    instructions: [],
    todos: ['Renew the road permit'],
    memo: 'Read the river gauge each morning. Stop work above 1.2 m.',
  },
];
