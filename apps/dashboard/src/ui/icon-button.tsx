import { ActionIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';

interface Props {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
  disabled?: boolean;
}

export function IconButton({ icon: Icon, label, ...props }: Props) {
  return (
    <ActionIcon
      aria-label={label}
      title={label}
      bg={props.disabled ? 'none' : undefined}
      {...props}
    >
      <Icon />
    </ActionIcon>
  );
}
