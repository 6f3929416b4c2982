import type { TaskAssignee } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field, useFieldStyles } from '../../../components/Field';
import { ChevronDownIcon, ProfileIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ScalePressable } from '../../../components/ScalePressable';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { AssigneeSheet } from '../AssigneeSheet';

interface AssigneeFieldProps {
  value: TaskAssignee;
  onChange: (assignee: TaskAssignee) => void;
}

export function AssigneeField({ value, onChange }: AssigneeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleSelect(assignee: TaskAssignee): void {
    onChange(assignee);
    setIsOpen(false);
  }

  return (
    <Field label={t('tasks.fields.assignee')}>
      <ScalePressable
        aria-label={`${t('tasks.fields.assignee')}: ${value.name}`}
        onPress={handlePress}
        style={styles.box}
      >
        <ProfileIcon size={20} color={colors.textSecondary} />
        <Text style={layoutStyles.fill}>{value.name}</Text>
        <ChevronDownIcon size={18} color={colors.textSecondary} />
      </ScalePressable>
      {isOpen && <AssigneeSheet onSelect={handleSelect} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
