import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { startTransition } from 'react';

interface Props {
  label: string;
  defaultValue?: string;
  onSearch: (text: string) => void;
}

/** Keeps its own text and reports it after a pause, so typing never waits for the list. */
export function SearchInput({ label, defaultValue, onSearch }: Props) {
  const report = useDebouncedCallback((text: string) => startTransition(() => onSearch(text)), 150);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      defaultValue={defaultValue}
      leftSection={<Search />}
      radius="xl"
      w={260}
      maxLength={100}
      // Inside a form, Enter would submit it.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      onChange={(event) => report(event.currentTarget.value.trim())}
    />
  );
}
