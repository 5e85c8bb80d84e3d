import { pictureNames } from '@food-basket/pictures';
import { searchKey } from '@food-basket/rules';
import { Group, Stack, Text, UnstyledButton } from '@mantine/core';
import { useState } from 'react';
import { Picture } from '../picture.tsx';
import { SearchInput } from '../search-input.tsx';

const pictures = pictureNames.map((name) => ({ name, words: name.replaceAll('-', ' ') }));

export function Gallery({ onChoose }: { onChoose: (picture: string) => void }) {
  const [search, setSearch] = useState('');
  const matches = pictures.filter(({ words }) => words.includes(searchKey(search)));
  return (
    <Stack gap="xs" mt="sm">
      <SearchInput label="Search pictures" onSearch={setSearch} />
      <Group gap={6} mah={190} p={2} style={{ overflowY: 'auto' }}>
        {matches.map(({ name, words }) => (
          <UnstyledButton
            key={name}
            aria-label={words}
            title={words}
            display="flex"
            onClick={() => onChoose(name)}
          >
            <Picture picture={name} size={48} />
          </UnstyledButton>
        ))}
        {matches.length === 0 && (
          <Text c="dimmed">No picture has that name. Upload a photo instead.</Text>
        )}
      </Group>
    </Stack>
  );
}
