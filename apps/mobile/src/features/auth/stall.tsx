import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Drawing } from '@/ui/drawing';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

const produce = ['leek', 'tomato', 'carrot', 'beetroot', 'pear'];
const stripes = [0, 1, 2, 3, 4, 5, 6, 7, 8];

function Awning() {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View aria-hidden style={{ flexDirection: 'row' }}>
      {stripes.map((stripe) => (
        <View
          key={stripe}
          style={{
            flex: 1,
            height: top + 88,
            backgroundColor: stripe % 2 ? colors.paleLeaf : colors.sprout,
            borderBottomLeftRadius: radius.pill,
            borderBottomRightRadius: radius.pill,
          }}
        />
      ))}
    </View>
  );
}

type Props = { title: string; subtitle: string; children: ReactNode };

/** The frame of the screens before sign-in: a market stall with a form on its counter. */
export function Stall({ title, subtitle, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <Awning />
        <Column gap="lg" style={{ width: 440, alignSelf: 'center', padding: space.xl }}>
          <Row aria-hidden gap="xs" style={{ justifyContent: 'center', paddingTop: space.lg }}>
            {produce.map((picture) => (
              <Drawing key={picture} picture={picture} size={48} />
            ))}
          </Row>
          <Column gap="xs" style={{ paddingBottom: space.sm }}>
            <Text center variant="title" role="heading" aria-level={1}>
              {title}
            </Text>
            <Text center color="muted">
              {subtitle}
            </Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
