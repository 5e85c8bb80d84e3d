import type { Recipe } from '@food-basket/recipes';
import { router } from 'expo-router';
import { memo } from 'react';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { useDuration } from './use-duration';

type Props = { recipe: Recipe; basketId?: string; note?: string };

export const RecipeCard = memo(function RecipeCard({ recipe, basketId, note }: Props) {
  const duration = useDuration();
  return (
    <Card
      style={{ padding: space.md }}
      onPress={() => router.push(`/recipe/${recipe.id}${basketId ? `?basket=${basketId}` : ''}`)}
    >
      <Row stack gap="md">
        <Picture picture={recipe.image} size={68} />
        <Column grow>
          <Text bold>{recipe.title}</Text>
          <Text variant="detail" color="muted">
            {[recipe.category, recipe.minutes && duration(recipe.minutes)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          {note && (
            <Text variant="detail" color="leaf">
              {note}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
});
