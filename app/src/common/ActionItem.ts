import type { ReactElement } from 'react';
import type { Icon } from '../components/icons';
import type { Tone } from '../theme/palettes';

/** A row of "Needs you now" on Home. Each module exports a hook that returns its own. */
export interface ActionItem {
  /** Unique across modules: prefix it with the kind of record. */
  id: string;
  /** `critical`: a guest is waiting in person. `high`: overdue or about to be. `normal`: due soon. */
  urgency: 'critical' | 'high' | 'normal';
  /** Within one urgency, the earliest instant comes first. */
  since: number;
  icon: Icon;
  tone: Tone;
  title: string;
  subtitle: string;
  /** Opens the record. */
  onPress: () => void;
  /** A compact `CommandButton`, or the label of a button that calls `onPress`. */
  action: ReactElement | string;
}
