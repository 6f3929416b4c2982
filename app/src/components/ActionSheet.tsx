import type { ReactNode } from 'react';
import { SHEET_CLOSE_DELAY_MS } from '../services/showToast';
import { BottomSheet } from './BottomSheet';
import type { Icon } from './icons';
import { ListRow } from './ListRow';

export interface SheetAction {
  icon: Icon;
  label: string;
  description?: string;
  isDestructive?: boolean;
  disabledReason?: string;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: SheetAction[];
  /** Called before the chosen action's `onPress`. */
  onClose: () => void;
}

/** A screen's rare actions. */
export function ActionSheet({ title, subtitle, actions, onClose }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet title={title} subtitle={subtitle} onClose={onClose}>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          icon={action.icon}
          tone={action.isDestructive ? 'danger' : 'accent'}
          title={action.label}
          subtitle={action.disabledReason ?? action.description}
          isDisabled={action.disabledReason !== undefined}
          onPress={() => {
            onClose();
            setTimeout(action.onPress, SHEET_CLOSE_DELAY_MS);
          }}
        />
      ))}
    </BottomSheet>
  );
}
