import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import type { Card } from '@/domain/cards/card';
import type { Grade } from '@/domain/review/schedule';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';

import { BackFace, FrontFace } from './CardFaces';
import { FlipCard } from './FlipCard';
import { GradeButtons } from './GradeButtons';

const DOUBLE_TAP_MS = 300;

/** These buttons appear under the finger, so the second half of a double tap must miss them. */
function Footer({ children }: { children: ReactNode }): ReactElement {
  const [isArmed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="px-4 pb-4 pt-2">
      {children}
      {!isArmed && <View className="absolute inset-0" />}
    </View>
  );
}

interface CardTurnProps {
  card: Card;
  onGrade: (grade: Grade) => void;
}

export function CardTurn({ card, onGrade }: CardTurnProps): ReactElement {
  const { review } = useCatalogue();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center p-4">
        <FlipCard
          isFlipped={isRevealed}
          front={<FrontFace card={card} />}
          back={<BackFace card={card} />}
        />
      </ScrollView>
      <Footer key={String(isRevealed)}>
        {isRevealed ? (
          <GradeButtons card={card} onGrade={onGrade} />
        ) : (
          <Button label={review.showAnswer} onPress={() => setRevealed(true)} />
        )}
      </Footer>
    </>
  );
}
