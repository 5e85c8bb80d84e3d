import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { Button } from './button';
import { Column } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { useTexts } from './texts';

type Question = {
  title: string;
  /** Each entry is a paragraph under the title. */
  details?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
};

const useQuestion = create<(Question & { answer: (yes: boolean) => void }) | null>(() => null);

export const dropQuestion = () => useQuestion.getState()?.answer(false);

/** Asks a yes-or-no question. `Alert.alert` would do nothing in a browser. */
export function confirm(question: Question) {
  dropQuestion();
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState(null, true);
      resolve(yes);
    };
    useQuestion.setState({ ...question, answer }, true);
  });
}

export function ConfirmHost() {
  const t = useTexts();
  const question = useQuestion();
  // A browser's Back button leaves the screen that asked.
  const pathname = usePathname();
  useEffect(() => dropQuestion, [pathname]);
  if (!question) return null;
  const { title, details, confirmLabel, cancelLabel = t('cancel'), danger, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {details?.map((detail) => (
        <Text key={detail}>{detail}</Text>
      ))}
      <Column gap="sm">
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button kind="plain" label={cancelLabel} onPress={() => answer(false)} />
      </Column>
    </Sheet>
  );
}
