import { getUser, PRIORITY_IDS, STATUS_IDS, type FakeUser } from './directory';

export interface FakeAttachment {
  id: number;
  fileName: string;
  contentType: string;
  bytes: Buffer;
}

interface FakeJournal {
  id: number;
  user: FakeUser;
  notes: string;
  attachments: FakeAttachment[];
  createdAt: number;
}

export interface FakeIssue {
  id: number;
  subject: string;
  description: string;
  statusId: number;
  priorityId: number;
  author: FakeUser;
  assignee: FakeUser | undefined;
  dueDate: string | null;
  place: string;
  updatedAt: number;
  /** Those added with the issue itself; the others are on their journals. */
  attachments: FakeAttachment[];
  journals: FakeJournal[];
}

/** The issues of one fake Redmine. Tests change them directly, as a manager would in Redmine's own pages. */
export class IssueStore {
  readonly issues: FakeIssue[] = [];
  readonly attachments: FakeAttachment[] = [];
  /** The uploads that no issue uses yet. */
  readonly uploadsByToken = new Map<string, FakeAttachment>();

  addIssue(fields: Pick<FakeIssue, 'subject'> & Partial<FakeIssue>): FakeIssue {
    const issue: FakeIssue = {
      id: this.issues.length + 1,
      description: '',
      statusId: STATUS_IDS.New,
      priorityId: PRIORITY_IDS.Normal,
      author: getUser('saule'),
      assignee: undefined,
      dueDate: null,
      place: '',
      updatedAt: Date.now(),
      attachments: [],
      journals: [],
      ...fields,
    };
    this.issues.push(issue);
    return issue;
  }

  addJournal(issue: FakeIssue, fields: Pick<FakeJournal, 'user' | 'notes'> & Partial<FakeJournal>): void {
    issue.journals.push({ id: issue.journals.length + 1, attachments: [], createdAt: Date.now(), ...fields });
  }

  addAttachment(fileName: string, bytes: Buffer, contentType = 'image/jpeg'): FakeAttachment {
    const attachment = { id: this.attachments.length + 1, fileName, contentType, bytes };
    this.attachments.push(attachment);
    return attachment;
  }
}
