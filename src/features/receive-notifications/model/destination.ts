import type {Team} from '../../../entities/team';
import type {RootStackParamList} from '../../../shared/navigation';
import type {NotificationEvent} from './events';

export type Destination = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

/** The tabs open on the Home of the user's role. */
export const HOME: Destination = {name: 'Tabs'};

function openAssistant(segment: 'chat' | 'gaps'): Destination {
  return {name: 'Tabs', params: {screen: 'Assistant', params: {segment}}};
}

/** Returns Home when the user no longer has the role that the screen needs. */
export function getDestination(
  {kind, targetId}: NotificationEvent,
  role: Team['role'],
): Destination {
  if (kind === 'winner' && targetId) {
    return {name: 'CycleStandings', params: {cycleId: targetId}};
  }
  if (kind === 'gap_resolved') {
    return openAssistant('chat');
  }
  if (role !== 'admin') {
    return HOME;
  }
  switch (kind) {
    case 'gap_reported':
      return openAssistant('gaps');
    case 'member_joined':
      return {name: 'Members'};
    case 'question_reported':
      return {name: 'QuestionReports'};
    case 'document_failed':
      return targetId
        ? {name: 'Document', params: {documentId: targetId}}
        : HOME;
    default:
      return HOME;
  }
}
