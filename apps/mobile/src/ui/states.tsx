import type { PictureName } from '@food-basket/pictures';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '@/data/errors';
import type { Read } from '@/data/use-read';
import { Button } from './button';
import { Column } from './layout';
import { Scroll } from './list';
import { Picture } from './picture';
import { Text } from './text';
import { useTexts } from './texts';
import { radius, space, useColors } from './theme';

type EmptyProps = { picture: PictureName; title: string; detail?: string; children?: ReactNode };

/** Says why there is nothing here, and what to do next. */
export function Empty({ picture, title, detail, children }: EmptyProps) {
  return (
    <Column gap="md" style={{ alignItems: 'center', paddingVertical: space.xxl }}>
      <Picture picture={picture} size={104} />
      <Text center variant="heading">
        {title}
      </Text>
      {detail && (
        <Text center color="muted">
          {detail}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Loading() {
  const t = useTexts();
  const card = { height: 88, borderRadius: radius.card, backgroundColor: useColors().sunken };
  return (
    <Column role="progressbar" aria-label={t('loading')} gap="md" style={{ padding: space.lg }}>
      {[1, 0.7, 0.4].map((opacity) => (
        <View key={opacity} style={[card, { opacity }]} />
      ))}
    </Column>
  );
}

export function Failed({ message, onRetry }: { message: string; onRetry: () => void }) {
  const t = useTexts();
  return (
    <Scroll>
      <Empty picture="seedling" title={message}>
        <Button kind="secondary" label={t('retry')} onPress={onRetry} />
      </Empty>
    </Scroll>
  );
}

type LoadedProps<Data> = { read: Read<Data>; children: (data: Data) => ReactNode };

/** Shows a read's last known answer; before there is one, that it is loading or why it failed. */
export function Loaded<Data>({ read, children }: LoadedProps<Data>) {
  if (read.data !== undefined) return children(read.data);
  if (read.error) return <Failed message={describeError(read.error)} onRetry={read.refresh} />;
  return <Loading />;
}
