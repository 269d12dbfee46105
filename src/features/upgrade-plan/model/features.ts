import type {IconName} from '../../../shared/ui';

export const PRO_FEATURE_ICONS = {
  documents: 'file-document-outline',
  assistant: 'message-text-outline',
  gaps: 'message-question-outline',
  autoPilot: 'autorenew',
} satisfies Record<string, IconName>;

export type ProFeature = keyof typeof PRO_FEATURE_ICONS;
