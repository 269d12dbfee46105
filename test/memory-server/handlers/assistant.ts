import type {Schemas} from '../../../src/shared/api';
import {createId} from '../createId';
import type {Handlers} from '../types';

type Message = Schemas['AssistantMessage'];

export function buildAssistantMessage(values: Partial<Message> = {}): Message {
  return {
    id: createId('message'),
    question: 'When do we drain the fryers?',
    answer: 'At close, once the oil has cooled.',
    source: {
      documentId: createId('document'),
      fileName: 'Closing checklist.pdf',
      page: 2,
      excerpt: 'Let oil cool, then drain the fryers.',
    },
    createdAt: '2027-01-11T15:00:00Z',
    ...values,
  };
}

export function createAssistantRecords() {
  const assistantStatus: Schemas['AssistantStatus'] = {
    isConfigured: true,
    hasDocuments: true,
    remainingCount: 30,
  };
  const assistantMessages: Message[] = [];
  return {assistantStatus, assistantMessages};
}

export const assistantHandlers: Handlers<'assistant'> = {
  'GET /teams/{teamId}/assistant': ({store}) => store.assistantStatus,
  'GET /teams/{teamId}/assistant/messages': ({store}) => ({
    items: store.assistantMessages,
  }),
  'POST /teams/{teamId}/assistant/messages': ({store, body}) => {
    const message = buildAssistantMessage(body);
    store.assistantMessages.unshift(message);
    return message;
  },
};
