import { Anchor, Card, Grid, Stack, Typography } from '@mantine/core';
import Markdown, { type Components } from 'react-markdown';
import { Link } from 'react-router';
import { Page } from '../../ui/page.tsx';

const files = import.meta.glob<string>('../../handbook/*.md', {
  query: '?raw',
  import: 'default',
  eager: true,
});

/** `20-products.md` is the section `products`, and its first line is its title. */
const chapters = Object.entries(files).map(([path, text]) => ({
  id: path.replace(/^.*\/\d+-|\.md$/g, ''),
  title: text.slice(0, text.indexOf('\n')).replace(/^#+ /, ''),
  text,
}));

const components: Components = {
  h1: 'h2',
  h2: 'h3',
  a: ({ href = '', children }) => (
    <Anchor component={Link} to={href} td="underline">
      {children}
    </Anchor>
  ),
};

export default function HandbookPage() {
  return (
    <Page title="Handbook" about="How to run the co-op's week, in a few minutes' reading.">
      <Grid>
        <Grid.Col span={{ base: 12, sm: 3 }} order={{ sm: 2 }} className="no-print">
          <Stack component="nav" aria-label="Contents" gap="xs" pos="sticky" top={72} px="sm">
            {chapters.map(({ id, title }) => (
              <Anchor key={id} href={`#${id}`} underline="hover">
                {title}
              </Anchor>
            ))}
          </Stack>
        </Grid.Col>
        <Grid.Col span={{ base: 12, sm: 9 }} order={{ sm: 1 }} maw={760}>
          <Stack>
            {chapters.map(({ id, text }) => (
              <Card key={id} id={id} component="article" style={{ scrollMarginTop: 72 }}>
                <Typography>
                  <Markdown components={components}>{text}</Markdown>
                </Typography>
              </Card>
            ))}
          </Stack>
        </Grid.Col>
      </Grid>
    </Page>
  );
}
