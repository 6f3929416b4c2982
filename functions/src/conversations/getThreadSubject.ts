import { formatRequestTitle, type Thread, type ThreadReference } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

interface ThreadSubject extends Pick<Thread, 'clientName' | 'clientPhone'> {
  title: string;
  assigneeId: string | null;
}

/** Loads the record that a thread is about, and requires it to exist. A client chat has none. */
export async function getThreadSubject(
  { transaction, collections }: BusinessContext,
  { threadType, threadId }: ThreadReference,
): Promise<ThreadSubject | undefined> {
  switch (threadType) {
    case 'request': {
      const request = await getRequiredDocument(transaction, collections.requests.doc(threadId));
      const { contactName, contactPhone, assigneeId } = request;
      return { title: formatRequestTitle(request), clientName: contactName, clientPhone: contactPhone, assigneeId };
    }
    case 'booking': {
      const booking = await getRequiredDocument(transaction, collections.bookings.doc(threadId));
      const { clientName, clientPhone, assigneeId } = booking;
      return { title: clientName, clientName, clientPhone, assigneeId };
    }
    case 'visit': {
      const pass = await getRequiredDocument(transaction, collections.visitPasses.doc(threadId));
      return {
        title: pass.visitorName,
        clientName: pass.visitorName,
        clientPhone: pass.visitorPhone,
        assigneeId: null,
      };
    }
    case 'client':
      return undefined;
  }
}
