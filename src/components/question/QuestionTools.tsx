import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Question } from '../../rules/bank/schema';
import { isSaved } from '../../rules/study/progress';
import { report } from '../../services/diagnostics';
import { shareText } from '../../services/share';
import { readAloud, stopReading } from '../../services/speech';
import { selectProgress, toggleSavedQuestion } from '../../stores/progress';
import * as text from '../../text';
import { IconButton } from '../Button';
import { Dialog } from '../Dialog';
import { showShareOutcome, showToast } from '../Toasts';

export function SaveButton({ question: { stateCode, id } }: { question: Question }): ReactNode {
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => isSaved(selectProgress(state, stateCode), id));
  return (
    <IconButton
      bare
      repeatable
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? text.question.unsave : text.question.save}
      onPress={() => dispatch(toggleSavedQuestion(stateCode, id))}
    />
  );
}

export const spokenAnswer = ({ choices, correctIndex, explanation }: Question): string =>
  `${text.question.answerIs(choices[correctIndex]!)} ${explanation}`;

/** Reads `words` on a tap, and falls silent when they change or leave the screen. */
export function ReadButton({ words }: { words: string }): ReactNode {
  const [reading, setReading] = useState(false);
  const isMine = useRef(false);

  function stop(): void {
    if (isMine.current) stopReading().catch((error: unknown) => report('speech', error));
  }
  useEffect(() => stop, [words]);

  async function read(): Promise<void> {
    setReading((isMine.current = true));
    try {
      await readAloud(words);
    } catch (error) {
      report('speech', error);
      showToast(text.question.noVoice);
    }
    setReading((isMine.current = false));
  }

  return reading ? (
    <IconButton bare icon="stop-circle-outline" label={text.question.stopReading} onPress={stop} />
  ) : (
    <IconButton bare icon="volume-high-outline" label={text.question.read} onPress={read} />
  );
}

export function FlagButton({ question }: { question: Question }): ReactNode {
  const [asking, setAsking] = useState(false);
  // On iOS the share sheet rests on the dialog, and would close with it.
  async function share(): Promise<void> {
    showShareOutcome(await shareText(text.question.flagMessage(question.id, question.text, question.choices)));
    setAsking(false);
  }
  return (
    <>
      <IconButton bare icon="flag-outline" label={text.question.flag} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={text.question.flagTitle}
          body={text.question.flagBody(question.id)}
          actions={[{ label: text.question.flagShare, kind: 'primary', staysOpen: true, onPress: share }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
