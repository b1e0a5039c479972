import { randomUUID } from 'node:crypto';

import { USER_ID } from '../support/users';

export const THREAD_ID = '00000000-0000-4000-8000-0000000000b1';
export const LAWYER_ID = '00000000-0000-4000-8000-0000000000b2';
export const CREATED_AT = '2027-01-04T09:00:00.000Z';

export const PICKED_PDF = {
  status: 'picked',
  file: { uri: 'file:///cache/scan', name: 'Payslip.PDF', mimeType: 'application/pdf' },
};

export const buildCounterpart = (overrides) => ({
  id: LAWYER_ID,
  displayName: 'Hannah Okafor',
  kind: 'lawyer',
  firm: 'Heaton Law',
  verified: true,
  hasBlocked: false,
  readSequence: 0,
  readAt: null,
  ...overrides,
});

export const buildThread = (overrides) => ({
  id: THREAD_ID,
  counterpart: buildCounterpart(),
  hasBlocked: false,
  readSequence: 0,
  unreadCount: 0,
  lastMessage: { senderId: USER_ID, text: 'Message 1', hasAttachment: false },
  updatedAt: CREATED_AT,
  ...overrides,
});

export const buildMessage = (sequence, overrides) => ({
  id: randomUUID(),
  threadId: THREAD_ID,
  sequence,
  senderId: USER_ID,
  text: `Message ${sequence}`,
  hasAttachment: false,
  document: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildDocument = (overrides) => ({
  id: randomUUID(),
  name: 'Payslip.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1024,
  stageIndex: 2,
  ownerId: USER_ID,
  isSharedWithPartner: false,
  createdAt: CREATED_AT,
  receivedFrom: null,
  sentTo: [],
  ...overrides,
});

/** Handlers that serve the given arrays as they are at the time of each request. */
export const createChatHandlers = ({ threads = [], messages = [], documents = [] }) => ({
  'GET /threads': () => ({ items: threads }),
  'GET /threads/{thread_id}/messages': ({ params: { after = 0 } }) => ({
    items: messages.filter(({ sequence }) => sequence > after),
    hasMore: false,
  }),
  'GET /documents': () => ({ items: documents, remainingCount: 200 - documents.length }),
});

/** Returns the data of each frame of `type` that the app has sent on its latest socket. */
export const getSentFrames = (services, type) =>
  services.webSockets
    .at(-1)
    .sentEvents.filter((frame) => frame.type === type)
    .map(({ data }) => data);
