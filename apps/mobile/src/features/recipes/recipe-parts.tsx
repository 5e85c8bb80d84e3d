import type { Recipe } from '@food-basket/recipes';
import Clock from 'lucide-react-native/icons/clock';
import Sprout from 'lucide-react-native/icons/sprout';
import Users from 'lucide-react-native/icons/users';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useTexts } from './texts';
import { useDuration } from './use-duration';

const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export function RecipeIntro({
  recipe: { image, category, minutes, servings, seasons },
}: {
  recipe: Recipe;
}) {
  const t = useTexts();
  const duration = useDuration();
  const best = SEASONS.filter((season) => seasons?.includes(season));
  return (
    <Column gap="md" style={{ alignItems: 'center' }}>
      <Picture picture={image} size={168} />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Badge label={category} />
        {minutes ? <Badge icon={Clock} label={duration(minutes)} /> : null}
        {servings ? <Badge icon={Users} label={t('serves', { count: servings })} /> : null}
        {best.length > 0 && best.length < SEASONS.length && (
          <Badge tone="good" icon={Sprout} label={best.map((season) => t(season)).join(', ')} />
        )}
      </Row>
    </Column>
  );
}

export function Steps({ instructions }: Pick<Recipe, 'instructions'>) {
  const steps = instructions
    .split('\n')
    .filter((line) => line.trim())
    .map((text, index) => ({ text, number: index + 1 }));
  return (
    <Card style={{ gap: space.lg }}>
      {steps.map(({ text, number }) => (
        <Row stack key={number} gap="md" style={{ alignItems: 'flex-start' }}>
          <Text variant="heading" color="leaf" style={{ minWidth: 20, flexShrink: 0 }}>
            {number}
          </Text>
          <Text>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}
