import type { IndustryPreset, Project } from '@Types/records';

import { ACCENTS } from './theme';

const [BLUE, TEAL, PURPLE, AMBER, GREEN, MAGENTA, SKY, OLIVE, BROWN, NAVY, GOLD, SLATE] =
  ACCENTS.map((accent) => accent.light);

/** A trade has the same colour in every preset. Its name is the text `presets.workTypes.<key>`. */
export const WORK_TYPE_COLORS = {
  preparation: SLATE,
  temporaryWorks: SLATE,
  protection: SLATE,
  surveying: PURPLE,
  earthworks: BROWN,
  demolition: BROWN,
  sleeves: BROWN,
  foundations: TEAL,
  ductwork: TEAL,
  structure: BLUE,
  concreteStructures: BLUE,
  equipment: BLUE,
  mainWorks: BLUE,
  envelope: AMBER,
  carpentry: AMBER,
  fireProtection: AMBER,
  electrical: GOLD,
  plumbing: SKY,
  drainage: SKY,
  paving: NAVY,
  controls: PURPLE,
  interiors: PURPLE,
  finishing: PURPLE,
  painting: OLIVE,
  externalWorks: GREEN,
  commissioning: GREEN,
  inspection: MAGENTA,
};

interface PresetDefinition extends Pick<Project, 'featureToggles' | 'requiredReportFields'> {
  /** In the order of work on site. */
  workTypes: (keyof typeof WORK_TYPE_COLORS)[];
}

const ALL_FEATURES = { dailyReports: true, instructions: true, workload: true, todos: true };

export const PRESET_DEFINITIONS: Record<IndustryPreset, PresetDefinition> = {
  building: {
    featureToggles: ALL_FEATURES,
    requiredReportFields: ['weather', 'headcount'],
    workTypes: [
      'temporaryWorks',
      'earthworks',
      'foundations',
      'structure',
      'envelope',
      'electrical',
      'plumbing',
      'interiors',
      'externalWorks',
      'inspection',
    ],
  },
  civil: {
    featureToggles: ALL_FEATURES,
    requiredReportFields: ['weather', 'tempC', 'headcount'],
    workTypes: [
      'surveying',
      'temporaryWorks',
      'earthworks',
      'foundations',
      'concreteStructures',
      'drainage',
      'paving',
      'inspection',
    ],
  },
  renovation: {
    featureToggles: { ...ALL_FEATURES, workload: false },
    requiredReportFields: ['notes'],
    workTypes: [
      'protection',
      'demolition',
      'carpentry',
      'electrical',
      'plumbing',
      'interiors',
      'painting',
      'inspection',
    ],
  },
  electricalMechanical: {
    featureToggles: ALL_FEATURES,
    requiredReportFields: ['headcount'],
    workTypes: [
      'sleeves',
      'electrical',
      'plumbing',
      'ductwork',
      'fireProtection',
      'equipment',
      'controls',
      'commissioning',
      'inspection',
    ],
  },
  general: {
    featureToggles: ALL_FEATURES,
    requiredReportFields: [],
    workTypes: ['preparation', 'mainWorks', 'finishing', 'inspection'],
  },
};
