import { ActionIcon, Button, Chip, Group, Input, Menu, TextInput, Tooltip } from '@mantine/core';
import { Add, More, Printer, SearchNormal1, type Icon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface Action {
  label: string;
  icon: Icon;
  onClick: () => void;
}

interface AddButtonProps {
  label: string;
  variant?: 'filled' | 'light';
  disabled?: boolean;
  onClick: () => void;
}

interface ChipSelectProps {
  label: string;
  description?: string;
  options: { value: string; label: string }[];
  value?: string[];
  error?: ReactNode;
  onChange: (value: string[]) => void;
}

export function IconButton({
  label,
  icon: ButtonIcon,
  ...buttonProps
}: Action & { disabled?: boolean; loading?: boolean }): ReactNode {
  return (
    <Tooltip label={label} openDelay={400}>
      <ActionIcon aria-label={label} bg={buttonProps.disabled ? 'none' : undefined} {...buttonProps}>
        <ButtonIcon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}

export function ActionMenu({ actions }: { actions: Action[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <Menu>
      <Menu.Target>
        <ActionIcon aria-label={t('common.moreActions')}>
          <More size={18} />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown className="screen-only">
        {actions.map(({ label, icon: ItemIcon, onClick }) => (
          <Menu.Item key={label} leftSection={<ItemIcon size={18} />} onClick={onClick}>
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function AddButton({ label, ...buttonProps }: AddButtonProps): ReactNode {
  return (
    <Button leftSection={<Add size={20} />} {...buttonProps}>
      {label}
    </Button>
  );
}

export function PrintButton(): ReactNode {
  const { t } = useTranslation();

  return (
    <Button variant="light" leftSection={<Printer size={18} />} onClick={() => window.print()}>
      {t('codes.printAll')}
    </Button>
  );
}

export function SearchInput({ value, onChange }: { value: string; onChange: (value: string) => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextInput
      type="search"
      variant="filled"
      aria-label={t('common.search')}
      placeholder={t('common.search')}
      leftSection={<SearchNormal1 size={16} />}
      value={value}
      onChange={(event) => onChange(event.currentTarget.value)}
    />
  );
}

/** A form field for any number of a few options. */
export function ChipSelect({ label, description, options, value, error, onChange }: ChipSelectProps): ReactNode {
  return (
    <Input.Wrapper label={label} labelElement="div" description={description} error={error}>
      <Chip.Group multiple value={value} onChange={onChange}>
        <Group gap={6} mb={6} role="group" aria-label={label}>
          {options.map((option) => (
            <Chip key={option.value} value={option.value} variant="filled">
              {option.label}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
