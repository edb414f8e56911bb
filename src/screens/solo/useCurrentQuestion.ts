import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import type { Bank } from '../../rules/bank/bank';
import type { Question } from '../../rules/bank/schema';
import { shownQuestion, type SoloSession } from '../../rules/solo/session';
import { placeOf } from '../../stores/sessions';
import { answerQuestion, goToQuestion } from '../../stores/solo';

export interface QuizProps {
  bank: Bank;
  session: SoloSession;
  onQuit: () => void;
  onFinish: () => void;
}

interface CurrentQuestion {
  /** With its choices in this session's order. */
  question: Question;

  isLast: boolean;
  choose: (shownIndex: number) => void;
  goTo: (position: number) => void;
  scrollRef: RefObject<ScrollView | null>;
}

export function useCurrentQuestion({ bank, session }: QuizProps): CurrentQuestion {
  const dispatch = useAppDispatch();
  const { position, items } = session;
  const { questionId, order } = items[position]!;
  const question = useMemo(() => shownQuestion({ questionId, order }, bank), [questionId, order, bank]);
  const scrollRef = useRef<ScrollView>(null);
  const thinkingSince = useRef(0);

  useEffect(() => {
    thinkingSince.current = Date.now();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [position]);

  function choose(shownIndex: number): void {
    const at = Date.now();
    dispatch(answerQuestion(placeOf(session), { position, shownIndex, ms: at - thinkingSince.current, at }));
    thinkingSince.current = at;
  }

  return {
    question,

    isLast: position === items.length - 1,
    choose,
    goTo: (target) => void dispatch(goToQuestion(placeOf(session), target)),
    scrollRef,
  };
}
